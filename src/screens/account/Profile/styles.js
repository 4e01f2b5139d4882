import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  identity: {
    alignItems: 'center',
    gap: 10,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  names: { alignSelf: 'stretch' },
}));
