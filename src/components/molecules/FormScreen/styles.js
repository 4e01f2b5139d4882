import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  content: { gap: spacing.lg, paddingTop: 20 },
}));
