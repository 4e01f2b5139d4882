import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StaleTheme } from '../components';
import { useConnectionStatus, useShop, useShowNotice } from '../hooks';
import { isShopStale } from '../utils/shopStatus';

/**
 * Wraps every route that has a `shopId`. Its screens render only while the account has the shop,
 * and are greyed while its figures are stale.
 */
export function ShopGate({ shopId, navigation, children }) {
  const { t } = useTranslation();
  const showNotice = useShowNotice();
  const connectionStatus = useConnectionStatus();
  const isStale = useShop(shopId, (shop) => isShopStale(shop, connectionStatus));
  const hasAccess = isStale !== undefined;

  useEffect(() => {
    if (hasAccess) return;
    showNotice(t('common.accessLost'));
    navigation.dispatch(StackActions.popTo('ChainOverview'));
  }, [hasAccess, navigation, showNotice, t]);

  return hasAccess ? <StaleTheme isStale={isStale}>{children}</StaleTheme> : <Screen />;
}
