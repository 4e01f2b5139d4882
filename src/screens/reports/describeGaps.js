import { hasIncompleteFigures } from '../../utils/shopStatus';

/** Says which of `shops` are not up to date or are in `incompleteShopIds`, or returns null. */
export function describeGaps(t, shops, incompleteShopIds = []) {
  const names = shops
    .filter((shop) => hasIncompleteFigures(shop) || incompleteShopIds.includes(shop.id))
    .map(({ name }) => name);
  return names.length > 0 ? t('reports.incomplete', { names: names.join(', ') }) : null;
}
