import { createStyles } from '../../../theme';

export default createStyles(() => ({
  field: { gap: 6 },
}));
