import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  card: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
