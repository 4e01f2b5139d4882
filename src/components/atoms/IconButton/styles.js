import { createStyles } from '../../../theme';

export default createStyles(({ colors, radius, touchTarget }) => ({
  target: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.headerOverlay,
  },
}));
