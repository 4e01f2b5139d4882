import { createNumberFormat } from './numbers';
import { getInitials, normalizeSearchText } from './text';
import { countDays, createTimeFormat, getWeekStart } from './time';

test.each([
  ['en', 'formatMoney', 1_234_567, '1,234,567\u00A0₫'],
  ['vi', 'formatMoney', 1_234_567, '1.234.567\u00A0₫'],
  ['en', 'formatMoney', -70_000, '−70,000\u00A0₫'],
  ['en', 'formatSignedMoney', 30_000, '+30,000\u00A0₫'],
  ['vi', 'formatNumber', 2.125, '2,125'],
  ['en', 'formatCompactMoney', 16_440_000, '16.4M'],
  ['en', 'formatCompactMoney', 999_990, '1M'],
  ['vi', 'formatCompactMoney', 7_320_000_000, '7,3\u00A0tỷ'],
])('in %s, %s(%d) is %s', (language, formatterName, value, expected) => {
  expect(createNumberFormat(language)[formatterName](value)).toBe(expected);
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

test.each(['NFC', 'NFD'])('folds %s Vietnamese for search', (form) => {
  expect(normalizeSearchText(' Đường  CÁT '.normalize(form))).toBe('duong cat');
});

test.each([
  ['Nguyễn Thị Lan Anh', 'LA'],
  ['Bếp Nhà Quận 10', 'Q10'],
  ['Mộc Coffee · Thảo Điền', 'TĐ'],
  ['ánh'.normalize('NFD'), 'Á'],
])('takes the initials of %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
