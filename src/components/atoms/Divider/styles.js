import { createStyles } from '../../../theme';

export default createStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
