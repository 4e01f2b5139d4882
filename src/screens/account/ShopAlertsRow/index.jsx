import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getDisabledTypes, NOTIFICATION_TYPES } from '../../../api/notifications';
import { ListRow } from '../../../components';
import { useShop } from '../../../hooks';

function describeAlerts(t, count) {
  if (count === NOTIFICATION_TYPES.length) return t('notifications.allOn');
  return count === 0 ? t('notifications.allOff') : t('notifications.someOn', { count });
}

/** Summarizes a shop's notification switches and opens them. */
export function ShopAlertsRow({ shopId, preferences, hasDivider }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useShop(shopId, (shop) => shop.name);
  const enabledCount =
    preferences && NOTIFICATION_TYPES.length - getDisabledTypes(preferences, shopId).length;
  return (
    <ListRow
      hasChevron
      hasDivider={hasDivider}
      icon={enabledCount === 0 ? 'notifications-off-outline' : 'notifications-outline'}
      tone={enabledCount === 0 ? 'neutral' : 'primary'}
      title={name}
      subtitle={preferences && describeAlerts(t, enabledCount)}
      onPress={() => navigation.navigate('ShopNotifications', { shopId })}
    />
  );
}
