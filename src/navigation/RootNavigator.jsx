import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, useState } from 'react';
import { useSession } from '../hooks';
import { useRuntime } from '../runtime/RuntimeContext';
import { useTheme } from '../theme';
import { signedInScreens, signedOutScreens } from './screens';
import { ShopGate } from './ShopGate';
import { usePushNavigation } from './usePushNavigation';

const Stack = createNativeStackNavigator();

// Each screen draws its own gradient header.
const SCREEN_OPTIONS = { headerShown: false };

function renderScreenLayout({ route, navigation, children }) {
  const shopId = route.params?.shopId;
  if (!shopId) return children;
  return (
    <ShopGate shopId={shopId} navigation={navigation}>
      {children}
    </ShopGate>
  );
}

function createNavigationTheme({ dark, colors }) {
  const base = dark ? DarkTheme : DefaultTheme;
  const { primary, background, surface: card, text, border } = colors;
  return { ...base, colors: { ...base.colors, primary, background, card, text, border } };
}

function SessionNavigator({ isSignedIn }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { navigationRef } = useRuntime();
  const [isReady, setIsReady] = useState(false);
  usePushNavigation(navigationRef, isReady && isSignedIn);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => {
        setIsReady(true);
        hideSplashScreen();
      }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {Object.entries(isSignedIn ? signedInScreens : signedOutScreens).map(
          ([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const isRestored = useSession((session) => session.isRestored);
  const accountId = useSession(({ account }) => account?.id);
  // The key unmounts every screen, with its sheets and dialogs, when the session changes.
  return isRestored && <SessionNavigator key={accountId} isSignedIn={Boolean(accountId)} />;
}
