import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  warning: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
}));
