import orderBy from 'lodash/orderBy';
import { useState } from 'react';
import { useShopsStore } from '../../../hooks';
import { selectShops } from '../../../stores/shopsStore';
import { hasIncompleteFigures, hasSyncWarning } from '../../../utils/shopStatus';
import { normalizeSearchText } from '../../../utils/text';

// A shorter list is read at a glance, so it has no search or order controls.
const MIN_SHOP_COUNT_FOR_CONTROLS = 8;

const hasSyncProblem = (shop) => hasIncompleteFigures(shop) || hasSyncWarning(shop);

const SHOPS_BY_VIEW = {
  name: (shops) => shops,
  revenue: (shops) => orderBy(shops, 'revenue', 'desc'),
  syncProblems: (shops) => shops.filter(hasSyncProblem),
};

export const VIEWS = Object.keys(SHOPS_BY_VIEW);

/** Returns the ids of the shops to list. An event re-renders the caller only if it changes them. */
export function useShopList() {
  const [searchText, setSearchText] = useState('');
  const [view, setView] = useState('name');
  const shopCount = useShopsStore(({ shopIds }) => shopIds.length);
  const hasControls = shopCount >= MIN_SHOP_COUNT_FOR_CONTROLS;
  const query = normalizeSearchText(searchText);

  const shopIds = useShopsStore((state) => {
    if (!hasControls) return state.shopIds;
    return SHOPS_BY_VIEW[view](selectShops(state))
      .filter(({ name }) => query === '' || normalizeSearchText(name).includes(query))
      .map(({ id }) => id);
  });

  return { shopIds, shopCount, hasControls, searchText, setSearchText, view, setView };
}
