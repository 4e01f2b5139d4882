import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  history: { gap: spacing.md, paddingHorizontal: 14, paddingBottom: 14 },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  changeValue: { flexShrink: 1 },
}));
