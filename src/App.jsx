import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { NoticeBar, OverlayHost } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import { createRuntime } from './runtime/createRuntime';
import { RuntimeContext } from './runtime/RuntimeContext';
import { Crash } from './screens/Crash';
import { fontAssets, useSystemThemes } from './theme';

preventAutoHideAsync();

const FONTS = { ...fontAssets, ...Ionicons.font };

function Content({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ErrorBoundary FallbackComponent={Crash}>
      <StatusBar style="light" />
      <OverlayHost>
        <RootNavigator />
        {children}
      </OverlayHost>
      <NoticeBar />
    </ErrorBoundary>
  );
}

/**
 * @param {object} props
 * @param {import('./services/types').Services} props.services
 * @param {import('react').ReactNode} [props.children] Drawn over the screens.
 */
export function App({ services, children }) {
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => runtime.start(), [runtime]);
  const theme = useSystemThemes().live;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <I18nextProvider i18n={runtime.i18n}>
              <QueryClientProvider client={runtime.queryClient}>
                <PaperProvider theme={theme}>
                  <Content>{children}</Content>
                </PaperProvider>
              </QueryClientProvider>
            </I18nextProvider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
