import { countDays, createTimeFormat, getDay, getWeekStart } from './time';

const TIMEZONE = 'Asia/Ho_Chi_Minh';

afterEach(() => jest.restoreAllMocks());

test('does not depend on the types from formatToParts, which are wrong in Hermes on iOS', () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValue([
    { type: 'timeZoneName', value: 'GMT' },
    { type: 'minute', value: '7' },
  ]);

  expect(createTimeFormat('en').formatTime('2027-01-10T12:42:05Z', TIMEZONE)).toBe('19:42');
});

test('gives Intl the canonical name of Asia/Saigon, which Hermes on iOS can refuse', () => {
  const DateTimeFormat = jest.spyOn(Intl, 'DateTimeFormat');

  getDay('2027-01-10T12:42:05Z', 'Asia/Saigon');

  expect(DateTimeFormat.mock.lastCall[1].timeZone).toBe(TIMEZONE);
});

test.each([
  ['2027-01-09T16:59:59Z', '2027-01-09'],
  ['2027-01-09T17:00:00.000001Z', '2027-01-10'],
])('%s is on %s in the shop', (timestamp, expectedDay) => {
  expect(getDay(timestamp, TIMEZONE)).toBe(expectedDay);
});

test("formats a time in the shop's timezone", () => {
  expect(createTimeFormat('vi').formatDateTime('2027-01-09T17:05:00Z', 'Asia/Ho_Chi_Minh')).toBe(
    '00:05, 10/01/2027',
  );
});

test('counts both ends of a range', () => {
  expect(countDays('2028-01-01', '2028-12-31')).toBe(366);
});

test('starts the week of a Sunday on the Monday before', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});
