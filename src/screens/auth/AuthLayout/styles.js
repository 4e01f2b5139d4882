import { createStyles } from '../../../theme';

export default createStyles(({ colors, radius, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: colors.headerOverlay,
    opacity: 0.6,
  },
  largeCircle: { top: -190, right: -170, width: 380, height: 380 },
  smallCircle: { bottom: -130, left: -140, width: 260, height: 260 },
  content: { gap: 0, padding: 0, paddingBottom: 0 },
  brand: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  logo: { width: 120, height: 120, marginVertical: -10 },
  compactBrand: {
    height: 112,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactLogo: { width: 60, height: 60, marginLeft: -spacing.md },
  back: { position: 'absolute', left: spacing.sm },
  sheet: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: 56,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  titles: { gap: 2 },
}));
