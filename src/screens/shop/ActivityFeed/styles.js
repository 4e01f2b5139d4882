import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  filter: { marginTop: spacing.sm },
  anchor: { marginTop: spacing.xs, marginHorizontal: spacing.lg },
}));
