import { createShop } from '../../dev/testing/fixtures/shops';
import { getChainTotals } from './chainTotals';

const NOW = Date.parse('2027-01-10T12:42:00Z');
const LAST_WEEK = { revenueAtSameTime: 100, revenueByHour: { 8: 100, 22: 50 } };
const YESTERDAY = { shiftDay: '2027-01-09', shiftDayEndsAt: '2027-01-09T21:00:00Z' };

const getTotals = (shops, connectionStatus = 'live') =>
  getChainTotals(
    shops.map((shop) => createShop(shop)),
    connectionStatus,
    NOW,
  );

test.each([
  ['is offline', { agentStatus: 'offline', lastWeek: LAST_WEEK }],
  ['has pending changes', { pendingChangeCount: 1, lastWeek: LAST_WEEK }],
  ['has no history', { lastWeek: null }],
])('leaves a shop that %s out of both sides of the comparison', (description, shop) => {
  const totals = getTotals([
    { revenue: 150, lastWeek: LAST_WEEK },
    { revenue: 900, ...shop },
  ]);

  expect(totals).toMatchObject({ revenue: 1050, changeRatio: 0.5, comparedShopCount: 1 });
});

test('has no comparison when nothing was sold by this time last week', () => {
  expect(getTotals([{ lastWeek: { ...LAST_WEEK, revenueAtSameTime: 0 } }]).changeRatio).toBeNull();
});

test("never adds a cached shop's ended day to today's revenue", () => {
  const totals = getTotals([{ revenue: 100 }, { revenue: 900, ...YESTERDAY }], 'offline');

  expect(totals).toMatchObject({
    revenue: 100,
    isPastDay: false,
    gaps: [{ reason: 'earlierDay', count: 1 }],
  });
});

test('totals the ended day when no shop has a later one', () => {
  const totals = getTotals([{ revenue: 900, ...YESTERDAY }], 'offline');

  expect(totals).toMatchObject({ revenue: 900, isPastDay: true, shiftDay: '2027-01-09' });
});

test('adds hourly revenue across shops, past midnight too', () => {
  const { hours } = getTotals([
    { currentHour: 25, revenueByHour: { 8: 10, 23: 20 } },
    { currentHour: 25, revenueByHour: { 23: 5, 25: 40 } },
  ]);

  expect(hours.filter(({ revenue }) => revenue > 0)).toMatchObject([
    { hour: 8, revenue: 10 },
    { hour: 23, revenue: 25 },
    { hour: 25, revenue: 40 },
  ]);
});

test("extends the hours to the end of last week's trade", () => {
  expect(getTotals([{ lastWeek: LAST_WEEK }]).hours.at(-1)).toMatchObject({
    hour: 22,
    lastWeekRevenue: 50,
  });
});

test("leaves out last week's bars unless every shop is compared", () => {
  const { hours } = getTotals([{ lastWeek: LAST_WEEK }, { lastWeek: null }]);

  expect(hours.filter(({ lastWeekRevenue }) => lastWeekRevenue > 0)).toEqual([]);
});

test('ends the hours with the shift day when the only sale is late', () => {
  const { hours } = getTotals([{ currentHour: 25, revenueByHour: { 25: 40 } }]);

  expect([hours[0].hour, hours.at(-1).hour]).toEqual([16, 27]);
});
