import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: 2,
  },
  title: { flexShrink: 1 },
}));
