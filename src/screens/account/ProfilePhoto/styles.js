import { createStyles } from '../../../theme';

export default createStyles(({ colors, radius }) => ({
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onHeader,
    borderRadius: radius.pill,
    backgroundColor: colors.headerGradient[0],
  },
  progress: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
}));
