import { createStyles } from '../../../theme';

export default createStyles(({ colors }) => ({
  block: { backgroundColor: colors.border },
  onHeader: { backgroundColor: colors.headerOverlay },
}));
