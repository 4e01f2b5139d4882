import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  summary: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  card: { padding: 14, paddingTop: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
  revenue: { marginTop: -spacing.sm, marginBottom: spacing.md },
  skeleton: { marginBottom: spacing.md },
}));
