import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Callout } from '../../../components';
import { useRuntime } from '../../../runtime/RuntimeContext';

/** Says that the phone blocks notifications, and leads to where they can be allowed. */
export function PushPermissionCallout() {
  const { t } = useTranslation();
  const { push, services } = useRuntime();
  const permission = useStore(push.store, (state) => state.permission);
  if (permission === null || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: () => services.openSettings() }
      : { label: t('notifications.allow'), onPress: push.requestPermission };
  return (
    <Callout
      icon="notifications-off-outline"
      title={t('notifications.blockedTitle')}
      message={t('notifications.blockedMessage')}
      action={action}
    />
  );
}
