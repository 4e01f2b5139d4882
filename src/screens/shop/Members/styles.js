import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  search: { marginTop: spacing.md, marginHorizontal: spacing.lg },
  sort: { marginTop: spacing.xs },
}));
