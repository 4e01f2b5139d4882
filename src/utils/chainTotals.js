import countBy from 'lodash/countBy';
import max from 'lodash/max';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { getChangeRatio } from './numbers';
import { getSyncState, hasShiftDayEnded } from './shopStatus';

const MIN_HOUR_COUNT = 12;

/**
 * Returns the latest shift day of `shops`, which leaves no sale out. A shop with a wrong clock
 * counts only if every shop has one.
 */
export function getChainShiftDay(shops) {
  const accurateShops = shops.filter((shop) => !shop.hasClockWarning);
  return max((accurateShops.length > 0 ? accurateShops : shops).map((shop) => shop.shiftDay));
}

/**
 * Returns the shops whose sales belong to the day shown. Cached summaries can be from different
 * shift days, and an ended day is never added to a current one.
 */
function selectShopsOfDay(shops, connectionStatus, serverNow) {
  const currentShops = shops.filter((shop) => !hasShiftDayEnded(shop, connectionStatus, serverNow));
  const shiftDay = getChainShiftDay(currentShops.length > 0 ? currentShops : shops);
  const isPastDay = currentShops.length === 0;
  const dayShops = isPastDay ? shops.filter((shop) => shop.shiftDay === shiftDay) : currentShops;
  return { dayShops, shiftDay, isPastDay };
}

/**
 * Returns a bar for each hour from the first sale to the last, and at least MIN_HOUR_COUNT within
 * the shift day. Last week is included only if `hasLastWeek`.
 */
function getHourlyRevenue(shops, hasLastWeek) {
  const todaySeries = shops.map((shop) => shop.revenueByHour);
  const lastWeekSeries = hasLastWeek ? shops.map((shop) => shop.lastWeek.revenueByHour) : [];
  const currentHour = max(shops.map((shop) => shop.currentHour));
  const dayEndHour = max(shops.map((shop) => parseInt(shop.shiftDayStartTime, 10))) + 23;
  const saleHours = [...new Set([...todaySeries, ...lastWeekSeries].flatMap(Object.keys))].map(
    Number,
  );
  const firstSaleHour = Math.min(currentHour, ...saleHours);
  const paddedHour = Math.min(firstSaleHour + MIN_HOUR_COUNT - 1, dayEndHour);
  const lastHour = Math.max(currentHour, paddedHour, ...saleHours);
  const firstHour = Math.min(firstSaleHour, lastHour - MIN_HOUR_COUNT + 1);
  const sumHour = (series, hour) => sumBy(series, (revenueByHour) => revenueByHour[hour] ?? 0);
  return range(firstHour, lastHour + 1).map((hour) => ({
    hour,
    revenue: sumHour(todaySeries, hour),
    lastWeekRevenue: sumHour(lastWeekSeries, hour),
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
    // Last week's bars for only some shops would not be comparable with today's.
    hours: getHourlyRevenue(dayShops, comparedShops.length === dayShops.length),
    // The reasons for which the totals may be incomplete, each with its number of shops.
    gaps: Object.entries(gapCounts)
      .filter(([, count]) => count > 0)
      .map(([reason, count]) => ({ reason, count })),
  };
}
