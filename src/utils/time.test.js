import { createTimeFormat, getDay } from './time';

const TIMEZONE = 'Asia/Ho_Chi_Minh';

afterEach(() => jest.restoreAllMocks());

test('does not depend on the types from formatToParts, which are wrong in Hermes on iOS', () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValue([
    { type: 'timeZoneName', value: 'GMT' },
    { type: 'minute', value: '7' },
  ]);

  expect(createTimeFormat('en').formatTime('2027-01-10T12:42:05Z', TIMEZONE)).toBe('19:42');
});

test.each([
  ['2027-01-09T16:59:59Z', '2027-01-09'],
  ['2027-01-09T17:00:00.000001Z', '2027-01-10'],
])('%s is on %s in the shop', (timestamp, expectedDay) => {
  expect(getDay(timestamp, TIMEZONE)).toBe(expectedDay);
});
