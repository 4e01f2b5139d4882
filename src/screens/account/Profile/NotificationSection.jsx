import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { preferencesResource } from '../../../api/notifications';
import { Card, ListRow, SectionHeader } from '../../../components';
import { useResource, useShopsStore } from '../../../hooks';
import { PushPermissionCallout } from '../PushPermissionCallout';
import { ShopAlertsRow } from '../ShopAlertsRow';

const MAX_INLINE_SHOP_COUNT = 4;

export function NotificationSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shopIds = useShopsStore((state) => state.shopIds);
  const { data: preferences } = useResource(preferencesResource, { isEnabled: shopIds.length > 0 });
  if (shopIds.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      <PushPermissionCallout />
      <Card isList>
        {shopIds.length > MAX_INLINE_SHOP_COUNT ? (
          <ListRow
            hasChevron
            icon="notifications-outline"
            title={t('notifications.byShop')}
            subtitle={t('common.shopCount', { count: shopIds.length })}
            onPress={() => navigation.navigate('NotificationShops')}
          />
        ) : (
          shopIds.map((shopId, index) => (
            <ShopAlertsRow
              key={shopId}
              shopId={shopId}
              preferences={preferences}
              hasDivider={index > 0}
            />
          ))
        )}
      </Card>
    </>
  );
}
