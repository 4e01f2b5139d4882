import { createStyles } from '../../../theme';

export default createStyles(({ radius, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  labelText: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  amount: { marginLeft: 'auto' },
  card: { gap: spacing.sm, padding: 14 },
  divider: { marginVertical: 2 },
}));
