import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShopsStore, useShowNotice } from '../hooks';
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
  const {
    push: { store },
    session,
  } = useRuntime();
  const tap = useStore(store, ({ pendingTap }) => pendingTap);
  const hasShop = useShopsStore(({ shopIds }) => shopIds.includes(tap?.shopId));
  // A cached list can predate the access, so only a list received after the tap can deny it.
  const hasNewerList = useShopsStore(({ listCount }) => listCount > tap?.listCount);

  useEffect(() => {
    if (!isReady || !tap) return;
    if (!hasShop && !hasNewerList) {
      session.refreshShops();
      return;
    }
    store.setState({ pendingTap: null });
    if (!hasShop) {
      showNotice(t('common.accessLost'));
      return;
    }
    const routes = [navigationRef.getRootState().routes[0], ...getTargetRoutes(tap)];
    navigationRef.reset({ index: routes.length - 1, routes });
  }, [hasNewerList, hasShop, isReady, navigationRef, session, showNotice, store, t, tap]);
}
