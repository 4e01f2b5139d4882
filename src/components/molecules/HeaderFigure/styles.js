import { createStyles } from '../../../theme';

export default createStyles(() => ({
  placeholder: { marginVertical: 6 },
}));
