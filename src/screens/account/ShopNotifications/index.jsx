import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  applyPreference,
  getDisabledTypes,
  NOTIFICATION_TYPES,
  preferencesResource,
  setPreference,
} from '../../../api/notifications';
import {
  Card,
  ConnectionBanner,
  DataState,
  Header,
  Screen,
  ScrollContent,
  StaleTheme,
  SwitchRow,
  Text,
} from '../../../components';
import { useResource, useShop, useShowNotice } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { ACTIVITY_APPEARANCES } from '../../shop/appearances';
import { PushPermissionCallout } from '../PushPermissionCallout';

const TYPE_APPEARANCES = {
  ...ACTIVITY_APPEARANCES,
  low_stock: { icon: 'cube-outline', tone: 'warning' },
  shop_offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
};

/** Moves the switch at once, and back again if the server does not save the change. */
function useSavePreference() {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const showNotice = useShowNotice();
  const queryKey = preferencesResource.key;
  const showPreference = (preference) =>
    queryClient.setQueryData(queryKey, (cached) => cached && applyPreference(cached, preference));

  return useMutation({
    // Changes in one scope are sent in order, so the last tap wins.
    scope: { id: 'notification-preferences' },
    mutationFn: (preference) => setPreference(api, preference),
    onMutate: async (preference) => {
      await queryClient.cancelQueries({ queryKey });
      showPreference(preference);
    },
    onError: (error, preference) => {
      showPreference({ ...preference, enabled: !preference.enabled });
      showNotice(t('notifications.notSaved'));
    },
    onSettled: () => {
      if (queryClient.isMutating() === 1) queryClient.invalidateQueries({ queryKey });
    },
  }).mutate;
}

export function ShopNotifications({ route }) {
  const { t } = useTranslation();
  const { shopId } = route.params;
  const shopName = useShop(shopId, ({ name }) => name);
  const resource = useResource(preferencesResource);
  const savePreference = useSavePreference();

  return (
    // Settings do not go stale when the shop is offline.
    <StaleTheme isStale={false}>
      <Screen>
        <Header title={t('notifications.title')} subtitle={shopName} />
        <ScrollContent>
          <ConnectionBanner resource={resource} />
          <PushPermissionCallout />
          <DataState resource={resource}>
            {(preferences) => (
              <>
                <Card isList>
                  {NOTIFICATION_TYPES.map((type, index) => (
                    <SwitchRow
                      key={type}
                      {...TYPE_APPEARANCES[type]}
                      hasDivider={index > 0}
                      title={t(`notifications.types.${type}.title`)}
                      subtitle={t(`notifications.types.${type}.hint`)}
                      isOn={!getDisabledTypes(preferences, shopId).includes(type)}
                      onChange={(enabled) => savePreference({ shopId, type, enabled })}
                    />
                  ))}
                </Card>
                <Text variant="caption" color="textSecondary" align="center">
                  {t('notifications.footnote')}
                </Text>
              </>
            )}
          </DataState>
        </ScrollContent>
      </Screen>
    </StaleTheme>
  );
}
