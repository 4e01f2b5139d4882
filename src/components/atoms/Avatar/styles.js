import { createStyles } from '../../../theme';

export default createStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  onHeader: { backgroundColor: colors.onHeader },
}));
