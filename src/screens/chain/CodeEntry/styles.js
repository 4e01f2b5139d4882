import { createStyles } from '../../../theme';

export default createStyles(({ colors, radius, spacing }) => ({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    marginTop: spacing.xl,
  },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 4, height: 4, borderRadius: radius.pill, backgroundColor: colors.chartMuted },
  instructions: { gap: spacing.sm, marginVertical: spacing.sm },
}));
