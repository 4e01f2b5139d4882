import { createStyles } from '../../../theme';

export default createStyles(({ colors, radius, spacing }) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    maxHeight: '92%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  body: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingLeft: 20,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
}));
