import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  categories: { gap: spacing.sm, paddingHorizontal: 14, paddingBottom: spacing.md },
}));
