import { configureFonts, DefaultTheme } from 'react-native-paper';
import { createStalePalette, darkPalette, lightPalette } from './palettes';
import { fontFamilies } from './typography';

// Paper's Babel plugin cannot resolve MD3DarkTheme, so importing that would bundle all of Paper.
function createTheme(palette, isDark) {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      onSurface: palette.text,
      onSurfaceVariant: palette.textSecondary,
      inverseSurface: palette.text,
      inverseOnSurface: palette.surface,
    },
    tones: {
      primary: { color: 'primary', backgroundColor: palette.primaryContainer },
      success: { color: 'success', backgroundColor: palette.successContainer },
      warning: { color: 'warning', backgroundColor: palette.warningContainer },
      error: { color: 'error', backgroundColor: palette.errorContainer },
      neutral: { color: 'textSecondary', backgroundColor: palette.neutralContainer },
      header: { color: 'onHeader', backgroundColor: palette.headerPill },
    },
    spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
    radius: { card: 16, control: 14, sheet: 28, pill: 999 },
    shadow: isDark ? {} : { boxShadow: '0 2px 8px rgba(31, 42, 92, 0.05)' },
    touchTarget: 48,
  };
}

function createThemePair(palette, isDark) {
  return {
    live: createTheme(palette, isDark),
    stale: { ...createTheme(createStalePalette(palette, isDark), isDark), isStale: true },
  };
}

export const themes = {
  light: createThemePair(lightPalette, false),
  dark: createThemePair(darkPalette, true),
};
