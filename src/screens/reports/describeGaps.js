import { getSyncState } from '../../utils/shopStatus';

/** Says which of `shops` are not up to date, or returns null when all are. */
export function describeGaps(t, shops) {
  const names = shops
    .filter((shop) => getSyncState(shop) !== 'online' || shop.rejectedChangeCount > 0)
    .map(({ name }) => name);
  return names.length > 0 ? t('reports.incomplete', { names: names.join(', ') }) : null;
}
