import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  // Leaves the row's width to the name.
  unlinkButton: { marginHorizontal: -spacing.md },
}));
