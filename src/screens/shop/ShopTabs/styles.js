import { createStyles, fontFamilies } from '../../../theme';

export default createStyles(() => ({
  // The negative margin gives the label the padding of its tab.
  label: {
    maxWidth: 80,
    marginHorizontal: -6,
    fontFamily: fontFamilies.medium,
    fontSize: 11,
    lineHeight: 15,
  },
  narrowLabel: { fontSize: 10, letterSpacing: -0.3 },
}));
