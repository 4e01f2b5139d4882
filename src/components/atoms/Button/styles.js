import { createStyles } from '../../../theme';

export default createStyles(({ colors, radius, spacing, touchTarget }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.primaryContainer,
  },
  danger: { backgroundColor: colors.error },
  text: { minHeight: touchTarget, paddingHorizontal: spacing.xs },
  dangerText: { minHeight: touchTarget, paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
