import { createStyles } from '../../../theme';

export default createStyles(({ colors, radius }) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.chartGrey },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    transform: [{ translateX: 0 }],
    transitionProperty: 'transform',
    transitionDuration: 150,
  },
  thumbOn: { transform: [{ translateX: 20 }] },
}));
