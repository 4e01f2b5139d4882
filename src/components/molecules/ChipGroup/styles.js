import { createStyles } from '../../../theme';

export default createStyles(({ colors, radius, spacing, touchTarget }) => ({
  chips: { gap: 6, paddingHorizontal: spacing.lg },
  target: { minHeight: touchTarget, justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    minWidth: touchTarget,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
