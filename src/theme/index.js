import memoize from 'lodash/memoize';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { themes } from './themes';

export {
  fontAssets,
  fontFamilies,
  getMaxFontScale,
  MAX_BAR_FONT_SCALE,
  MAX_CONTROL_FONT_SCALE,
  textVariants,
} from './typography';
export { useTheme };

// Screen widths divided by the font scale. A 390 dp screen reaches the second at 150%.
const MIN_REGULAR_WIDTH = 360;
const MAX_LARGE_TEXT_WIDTH = 260;

/** Whether the screen is narrow, or its text enlarged enough to have the same effect. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Whether the system's text is so large for this screen that columns of text have to stack. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= MAX_LARGE_TEXT_WIDTH;
}

/** Returns the `live` and `stale` themes of the system's colour scheme. */
export function useSystemThemes() {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

/** Returns a hook that gives the style sheet of `buildStyles(theme)` for the nearest theme. */
export function createStyles(buildStyles) {
  const getStyleSheet = memoize((theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
