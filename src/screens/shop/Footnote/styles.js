import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  note: { paddingHorizontal: spacing.lg },
}));
