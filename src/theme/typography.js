import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

// Line heights leave room for stacked Vietnamese diacritics.
export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 46, letterSpacing: -0.8 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 37, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 27, letterSpacing: -0.3 },
  subtitle: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
};

// Large text grows less than body text, as it does in the system's own apps.
const MAX_FONT_SCALES = { display: 1.3, headline: 1.4, title: 1.6, subtitle: 1.8 };

export const getMaxFontScale = (variant) => MAX_FONT_SCALES[variant] ?? 2;

// Headers and filters do not scroll away, so at 200% they would leave no room for the content.
export const MAX_BAR_FONT_SCALE = 1.3;
export const MAX_CONTROL_FONT_SCALE = 1.6;
