import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  split: { gap: spacing.sm },
  bar: { marginBottom: spacing.xs },
}));
