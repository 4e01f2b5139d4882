import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
}));
