import { createStyles } from '../../../theme';

export default createStyles(({ radius, spacing, touchTarget }) => ({
  pill: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  pressable: { minHeight: 28, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
  target: { minHeight: touchTarget, maxWidth: '100%', justifyContent: 'center' },
}));
