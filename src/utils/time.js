import dayjs from 'dayjs';
import 'dayjs/locale/vi';
import utcPlugin from 'dayjs/plugin/utc';
import memoize from 'lodash/memoize';
import upperFirst from 'lodash/upperFirst';

dayjs.extend(utcPlugin);

const DAY_PATTERN = 'YYYY-MM-DD';

const DAY_PATTERNS = {
  en: {
    full: 'D MMM YYYY',
    short: 'D MMM',
    long: 'dddd, D MMMM',
    weekday: 'dddd',
    weekdayShort: 'ddd',
    monthShort: 'MMM',
  },
  vi: {
    full: 'DD/MM/YYYY',
    short: 'DD/MM',
    long: 'dddd, DD/MM/YYYY',
    weekday: 'dddd',
    weekdayShort: 'dd',
    monthShort: '[Th]M',
  },
};

// Chromium-based shop software reports this alias, which is not among iOS's known timezone names.
const CANONICAL_TIMEZONES = { 'Asia/Saigon': 'Asia/Ho_Chi_Minh' };

const getWallClockFormat = memoize(
  (timezone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone: CANONICAL_TIMEZONES[timezone] ?? timezone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

/**
 * Returns the time in `timezone` as a UTC dayjs value. The timezone plugin of dayjs reads
 * `formatToParts`, in which Hermes on iOS reports the 7 of "GMT+7" as the minute.
 */
function getWallClock(timestamp, timezone) {
  const text = getWallClockFormat(timezone).format(dayjs(timestamp).toDate());
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // With `hour12: false`, the hour after midnight can be 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute));
}

// A "day" is a YYYY-MM-DD string. Days are handled in UTC, so the phone's timezone has no effect.

export const getDay = (timestamp, timezone) =>
  getWallClock(timestamp, timezone).format(DAY_PATTERN);

export const addDays = (day, count) => dayjs.utc(day).add(count, 'day').format(DAY_PATTERN);

/** Counts the days from `from` to `to`, both included. */
export const countDays = (from, to) => dayjs.utc(to).diff(dayjs.utc(from), 'day') + 1;

export const getMonthStart = (day) => dayjs.utc(day).startOf('month').format(DAY_PATTERN);

/** Returns the Monday of the week that holds `day`. */
export const getWeekStart = (day) => addDays(day, -((dayjs.utc(day).day() + 6) % 7));

/** Native date pickers work with a Date in the phone's timezone. */
export const convertDayToLocalDate = (day) => dayjs(day).hour(12).toDate();

export const convertLocalDateToDay = (date) => dayjs(date).format(DAY_PATTERN);

export function createTimeFormat(language) {
  const formatDay = (day, style = 'full') => {
    const text = dayjs.utc(day).locale(language).format(DAY_PATTERNS[language][style]);
    // Vietnamese weekdays are lower case, and the long style starts with one.
    return style === 'long' ? upperFirst(text) : text;
  };
  const formatTime = (timestamp, timezone) => getWallClock(timestamp, timezone).format('HH:mm');
  const formatDateTime = (timestamp, timezone) =>
    `${formatTime(timestamp, timezone)}, ${formatDay(getDay(timestamp, timezone))}`;

  return {
    formatDay,
    formatTime,
    formatDateTime,
    formatDayRange: (from, to) => {
      if (from === to) return formatDay(from, 'short');
      const style = dayjs.utc(from).isSame(dayjs.utc(to), 'year') ? 'short' : 'full';
      return `${formatDay(from, style)} – ${formatDay(to, style)}`;
    },
    /** Formats the time, with its date when `timestamp` is not on the same day as `now`. */
    formatRecentTime: (timestamp, timezone, now) =>
      getDay(timestamp, timezone) === getDay(now, timezone)
        ? formatTime(timestamp, timezone)
        : formatDateTime(timestamp, timezone),
    /** Formats an hour on the shift-day scale, where 25 is 01:00 after midnight. */
    formatHour: (hour) => `${String(hour % 24).padStart(2, '0')}:00`,
  };
}
