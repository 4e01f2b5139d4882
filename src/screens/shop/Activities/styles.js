import { createStyles } from '../../../theme';

export default createStyles(({ colors, spacing, touchTarget }) => ({
  // Cancels the header's padding, so that the indicator lies on its lower edge.
  tabs: { flexDirection: 'row', marginVertical: -spacing.sm },
  tab: { flex: 1, minHeight: touchTarget, justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    bottom: 0,
    left: spacing.xl,
    right: spacing.xl,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.headerBar,
  },
}));
