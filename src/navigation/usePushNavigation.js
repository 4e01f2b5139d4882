import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useConnectionStatus, useShop, useShopsStore, useShowNotice } from '../hooks';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns the routes to place above Chain overview for a push. */
function getTargetRoutes({ shopId, targetRef }) {
  const [, kind, id] = targetRef.match(/^(\w+):(.+)$/) ?? [];
  const createShopRoute = (screen, params) => ({
    name: 'Shop',
    params: { shopId, screen, params },
  });
  switch (kind) {
    case 'activity':
      return [createShopRoute('Activities', { activityId: id })];
    case 'inventory':
      return [createShopRoute('Inventory', { itemId: id })];
    case 'table':
      return [createShopRoute('Tables'), { name: 'TableDetail', params: { shopId, tableId: id } }];
    default:
      return [createShopRoute('Tables')];
  }
}

/** Opens a tapped push once the user is signed in and its shop is known to be accessible or not. */
export function usePushNavigation(navigationRef, isReady) {
  const { t } = useTranslation();
  const showNotice = useShowNotice();
  const { store } = useRuntime().push;
  const tap = useStore(store, ({ pendingTap }) => pendingTap);
  const hasShop = useShop(tap?.shopId, () => true);
  const isLoaded = useShopsStore((state) => state.isLoaded);
  const isConnecting = useConnectionStatus() === 'connecting';

  useEffect(() => {
    if (!isReady || !tap || !isLoaded || (!hasShop && isConnecting)) return;
    store.setState({ pendingTap: null });
    if (!hasShop) {
      showNotice(t('common.accessLost'));
      return;
    }
    const routes = [navigationRef.getRootState().routes[0], ...getTargetRoutes(tap)];
    navigationRef.reset({ index: routes.length - 1, routes });
  }, [hasShop, isConnecting, isLoaded, isReady, navigationRef, showNotice, store, t, tap]);
}
