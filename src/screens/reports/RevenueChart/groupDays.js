import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { getMonthStart, getWeekStart } from '../../../utils/time';

// The first unit that covers a range gives it at most 31 bars.
const UNITS = [
  { unit: 'day', maxDayCount: 31, getStart: (day) => day },
  { unit: 'week', maxDayCount: 183, getStart: getWeekStart },
  { unit: 'month', maxDayCount: Infinity, getStart: getMonthStart },
];

/** Sums a report's days into bars. The first and last period hold only the days in the range. */
export function groupDays(days) {
  const { unit, getStart } = UNITS.find(({ maxDayCount }) => days.length <= maxDayCount);
  const periods = Object.values(groupBy(days, ({ day }) => getStart(day))).map((periodDays) => ({
    from: periodDays[0].day,
    to: periodDays.at(-1).day,
    revenue: sumBy(periodDays, 'revenue'),
    invoiceCount: sumBy(periodDays, 'invoiceCount'),
  }));
  return { unit, periods };
}
