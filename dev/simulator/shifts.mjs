import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import { getNextLocalHour, MINUTE_MS } from './time.mjs';

const SHIFTS = [
  { name: 'Ca đêm', closingHour: 6 },
  { name: 'Ca sáng', closingHour: 14 },
  { name: 'Ca tối', closingHour: 22 },
];
const OPENING_CASH = 1_000_000;
const CASH_DIFFERENCES = [0, 0, 0, -20_000, -50_000, 10_000, -135_000];

function closeShift(shop, { name }) {
  const invoices = [...shop.shift.invoices.values()].filter(({ status }) => status !== 'deleted');
  const cashPayments = invoices
    .flatMap((invoice) => invoice.payments)
    .filter((payment) => payment.method === 'cash');
  const revenue = sumBy(invoices, 'total');
  const expectedCash = OPENING_CASH + sumBy(cashPayments, 'amount');
  shop.recordChange('activity', {
    id: shop.generateId('shift'),
    type: 'shift_close',
    staffName: shop.random.pickItem(shop.profile.staffNames),
    targetRef: `shift:${name}`,
    occurredAt: shop.timestamp,
    amount: revenue,
    shift: {
      openedAt: shop.shift.openedAt,
      revenue,
      invoiceCount: invoices.length,
      expectedCash,
      countedCash: expectedCash + shop.random.pickItem(CASH_DIFFERENCES),
    },
  });
}

export function* runShifts(shop) {
  for (;;) {
    shop.shift = { openedAt: shop.timestamp, invoices: new Map() };
    if (shop.profile.hasLateInvoices) shop.dueIncidents.add('lateInvoice');
    const shift = minBy(SHIFTS, ({ closingHour }) => getNextLocalHour(shop.time, closingHour));
    const closingTime = getNextLocalHour(shop.time, shift.closingHour);
    yield closingTime - shop.time + shop.random.getInteger(MINUTE_MS, 12 * MINUTE_MS);
    closeShift(shop, shift);
  }
}

/** Makes the rare events happen early in each shift day, so that every screen has some to show. */
export function* scheduleDailyIncidents(shop) {
  for (;;) {
    yield getNextLocalHour(shop.time, shop.profile.shiftDayStartHour) - shop.time;
    shop.profile.dailyIncidents.forEach((incident) => shop.dueIncidents.add(incident));
  }
}
