import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  summary: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  card: { padding: 14, paddingTop: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  caption: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  revenue: { marginTop: -spacing.sm, marginBottom: spacing.md },
  skeleton: { marginBottom: spacing.md },
}));
