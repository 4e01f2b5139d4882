import { createNumberFormat } from './numbers';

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
