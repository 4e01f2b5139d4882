import { addDays, countDays, getMonthStart } from '../../../utils/time';

export const MAX_RANGE_DAYS = 366;

const PRESET_STARTS = {
  today: (today) => today,
  week: (today) => addDays(today, -6),
  thirtyDays: (today) => addDays(today, -29),
  month: getMonthStart,
};

/** Returns the days of a selection. A preset ends today, and so moves with the shift day. */
export function getRange({ preset, range }, today) {
  return preset === 'custom' ? range : { from: PRESET_STARTS[preset](today), to: today };
}

/** Sets one `end` ("from" or "to") of a range, and moves the other just enough to keep it valid. */
export function setRangeEnd(range, end, day) {
  const { from, to } = { ...range, [end]: day };
  if (from > to) return { from: day, to: day };
  if (countDays(from, to) <= MAX_RANGE_DAYS) return { from, to };
  return end === 'from'
    ? { from, to: addDays(from, MAX_RANGE_DAYS - 1) }
    : { from: addDays(to, 1 - MAX_RANGE_DAYS), to };
}
