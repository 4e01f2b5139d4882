import { createStyles } from '../../../theme';

export default createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  titles: { flex: 1 },
  profile: { padding: spacing.xs },
  listArea: { flex: 1 },
  // Continues the header behind the list while iOS pulls it down.
  overscroll: { position: 'absolute', top: 0, left: 0, right: 0, height: 220 },
  listContent: { backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  listTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg + 2,
    paddingRight: spacing.lg,
  },
  search: { marginHorizontal: spacing.lg },
  views: { marginVertical: spacing.xs },
  stateContent: { padding: 0 },
  skeletonHero: { gap: spacing.md, padding: spacing.lg, paddingBottom: 48 },
  skeletonList: { marginTop: -30, marginHorizontal: spacing.lg },
}));
