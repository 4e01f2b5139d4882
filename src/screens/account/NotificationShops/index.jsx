import { useTranslation } from 'react-i18next';
import { preferencesResource } from '../../../api/notifications';
import { Header, Screen } from '../../../components';
import { useResource, useShopsStore } from '../../../hooks';
import { ShopAlertsRow } from '../ShopAlertsRow';
import { ShopRowList } from '../ShopRowList';

export function NotificationShops() {
  const { t } = useTranslation();
  const shopIds = useShopsStore((state) => state.shopIds);
  const { data: preferences } = useResource(preferencesResource);
  return (
    <Screen>
      <Header
        title={t('notifications.byShop')}
        subtitle={t('common.shopCount', { count: shopIds.length })}
      />
      <ShopRowList
        shopIds={shopIds}
        renderRow={(shopId, hasDivider) => (
          <ShopAlertsRow shopId={shopId} preferences={preferences} hasDivider={hasDivider} />
        )}
      />
    </Screen>
  );
}
