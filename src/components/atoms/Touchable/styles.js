import { createStyles } from '../../../theme';

export default createStyles(() => ({
  pressed: { opacity: 0.65 },
}));
