import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollContent } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';

/** The error boundary's screen. Saved figures may be the cause, so recovery discards them. */
export function Crash({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  useEffect(() => hideSplashScreen(), []);

  function restartApp() {
    session.discardData();
    resetErrorBoundary();
  }

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="construct-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ variant: 'primary', label: t('common.crash.action'), onPress: restartApp }}
        />
      </ScrollContent>
    </Screen>
  );
}
