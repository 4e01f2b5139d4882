import { ThemeProvider } from 'react-native-paper';
import { useSystemThemes } from '../../../theme';

/** Greys everything inside it while `isStale`, and restores the colours otherwise. */
export function StaleTheme({ isStale, children }) {
  const { live, stale } = useSystemThemes();
  return <ThemeProvider theme={isStale ? stale : live}>{children}</ThemeProvider>;
}
