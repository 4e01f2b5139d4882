import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { createStalePalette, darkPalette, lightPalette } from './palettes';
import { fontFamilies } from './typography';

function createTheme(palette, isDark) {
  const paperTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...paperTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
    colors: {
      ...paperTheme.colors,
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
    stale: createTheme(createStalePalette(palette, isDark), isDark),
  };
}

export const themes = {
  light: createThemePair(lightPalette, false),
  dark: createThemePair(darkPalette, true),
};
