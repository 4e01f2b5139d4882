import { createStyles } from '../../../theme';

export default createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
