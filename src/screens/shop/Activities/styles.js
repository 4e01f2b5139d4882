import { createStyles } from '../../../theme';

export default createStyles(({ colors, radius, spacing, touchTarget }) => ({
  // Cancels the header's padding, so that the indicator lies near its lower edge.
  tabs: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.sm,
  },
  tab: { flex: 1, minHeight: touchTarget, justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    bottom: 0,
    left: spacing.xl,
    right: spacing.xl,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.headerBar,
  },
}));
