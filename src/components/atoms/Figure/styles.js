import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  figure: { alignSelf: 'flex-start' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.xs,
    right: -spacing.xs,
    borderRadius: spacing.sm,
  },
}));
