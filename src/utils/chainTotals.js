import countBy from 'lodash/countBy';
import max from 'lodash/max';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { getChangeRatio } from './numbers';
import { getSyncState, hasShiftDayEnded } from './shopStatus';

const MIN_HOUR_COUNT = 12;
const OPENING_HOUR = 8;

/**
 * Returns the shops whose sales belong to the day shown. Cached summaries can be from different
 * shift days, and an ended day is never added to a current one.
 */
function selectShopsOfDay(shops, connectionStatus, serverNow) {
  const currentShops = shops.filter((shop) => !hasShiftDayEnded(shop, connectionStatus, serverNow));
  const shiftDay = max(
    (currentShops.length > 0 ? currentShops : shops).map((shop) => shop.shiftDay),
  );
  const isPastDay = currentShops.length === 0;
  const dayShops = isPastDay ? shops.filter((shop) => shop.shiftDay === shiftDay) : currentShops;
  return { dayShops, shiftDay, isPastDay };
}

/** Returns a bar for each hour from the first sale to the last, today or a week earlier. */
function getHourlyRevenue(shops, comparedShops) {
  const series = [
    ...shops.map((shop) => shop.revenueByHour),
    ...comparedShops.map((shop) => shop.lastWeek.revenueByHour),
  ];
  const currentHour = max(shops.map((shop) => shop.currentHour));
  const saleHours = [...new Set(series.flatMap(Object.keys))].map(Number);
  const firstHour = Math.min(currentHour, ...(saleHours.length > 0 ? saleHours : [OPENING_HOUR]));
  const lastHour = Math.max(currentHour, firstHour + MIN_HOUR_COUNT - 1, ...saleHours);
  return range(firstHour, lastHour + 1).map((hour) => ({
    hour,
    isFuture: hour > currentHour,
    revenue: sumBy(shops, (shop) => shop.revenueByHour[hour] ?? 0),
    comparedRevenue: sumBy(comparedShops, (shop) => shop.revenueByHour[hour] ?? 0),
    lastWeekRevenue: sumBy(comparedShops, (shop) => shop.lastWeek.revenueByHour[hour] ?? 0),
  }));
}

/**
 * Adds shop summaries into the chain's figures.
 *
 * @param {import('../api/shops').ShopSummary[]} shops At least one shop.
 */
export function getChainTotals(shops, connectionStatus, serverNow) {
  const { dayShops, shiftDay, isPastDay } = selectShopsOfDay(shops, connectionStatus, serverNow);
  // A shop that is behind would make today look worse than it is.
  const comparedShops = dayShops.filter((shop) => shop.lastWeek && getSyncState(shop) === 'online');
  const { offline, syncing, waiting } = countBy(dayShops, getSyncState);
  const gapCounts = {
    offline,
    syncing,
    waiting,
    rejected: dayShops.filter((shop) => shop.rejectedChangeCount > 0).length,
    earlierDay: shops.length - dayShops.length,
  };

  return {
    shiftDay,
    isPastDay,
    shopCount: shops.length,
    revenue: sumBy(dayShops, 'revenue'),
    invoiceCount: sumBy(dayShops, 'invoiceCount'),
    unpaidAmount: sumBy(shops, 'unpaidAmount'),
    tableCount: sumBy(shops, 'tableCount'),
    occupiedTableCount: sumBy(shops, 'occupiedTableCount'),
    comparedShopCount: comparedShops.length,
    changeRatio: getChangeRatio(
      sumBy(comparedShops, 'revenue'),
      sumBy(comparedShops, 'lastWeek.revenueAtSameTime'),
    ),
    hours: getHourlyRevenue(dayShops, comparedShops),
    // The reasons for which the totals may be incomplete, each with its number of shops.
    gaps: Object.entries(gapCounts)
      .filter(([, count]) => count > 0)
      .map(([reason, count]) => ({ reason, count })),
  };
}
