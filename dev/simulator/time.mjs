export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const SHOP_TIMEZONE = 'Asia/Ho_Chi_Minh';
/** Vietnam has no daylight saving time. */
const UTC_OFFSET_MS = 7 * HOUR_MS;

export function formatTimestamp(time) {
  return new Date(time).toISOString();
}

export function getLocalHour(time) {
  return Math.floor(((time + UTC_OFFSET_MS) % DAY_MS) / HOUR_MS);
}

/** 0 is Sunday. */
export function getLocalWeekday(time) {
  return new Date(time + UTC_OFFSET_MS).getUTCDay();
}

/** The first time after `time` at which the local clock shows `hour`:00. */
export function getNextLocalHour(time, hour) {
  const sameDayTime = time - ((time + UTC_OFFSET_MS) % DAY_MS) + hour * HOUR_MS;
  return sameDayTime > time ? sameDayTime : sameDayTime + DAY_MS;
}
