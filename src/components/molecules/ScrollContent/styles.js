import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
