import memoize from 'lodash/memoize';
import { StyleSheet, useColorScheme } from 'react-native';
import { useTheme } from 'react-native-paper';
import { themes } from './themes';

export { fontAssets, fontFamilies, textVariants } from './typography';
export { useTheme };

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
