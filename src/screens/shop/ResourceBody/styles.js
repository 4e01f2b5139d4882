import { createStyles } from '../../../theme';

export default createStyles(({ colors, spacing }) => ({
  frame: { flex: 1 },
  // Fills the gap that opens between the header and a hero when iOS overscrolls.
  overscroll: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  banner: { marginTop: spacing.md, marginHorizontal: spacing.lg },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  inset: { marginHorizontal: spacing.lg },
  section: { marginHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  spacer: { height: spacing.sm },
  divider: { marginHorizontal: 14 },
  target: { backgroundColor: colors.primaryContainer },
  targetMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: spacing.xs,
    backgroundColor: colors.primary,
  },
  footer: { marginTop: spacing.md },
}));
