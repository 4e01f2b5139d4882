const MINUS_SIGN = '−';
const CURRENCY_SUFFIX = '\u00A0₫';

// Hermes on iOS has no compact notation or signDisplay, so both are applied here.
const COMPACT_UNITS = [
  { size: 1e9, en: 'B', vi: '\u00A0tỷ' },
  { size: 1e6, en: 'M', vi: '\u00A0tr' },
  { size: 1e3, en: 'K', vi: 'k' },
];

/** Returns the relative change (0.12 is 12% up), or null when `previous` is not positive. */
export const getChangeRatio = (current, previous) =>
  previous > 0 ? (current - previous) / previous : null;

export function createNumberFormat(language) {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 3 });
  const formatNumber = (value) =>
    `${value < 0 ? MINUS_SIGN : ''}${numberFormat.format(Math.abs(value))}`;
  const formatSignedNumber = (value) => `${value > 0 ? '+' : ''}${formatNumber(value)}`;

  return {
    formatNumber,
    formatSignedNumber,
    formatMoney: (amount) => `${formatNumber(amount)}${CURRENCY_SUFFIX}`,
    formatSignedMoney: (amount) => `${formatSignedNumber(amount)}${CURRENCY_SUFFIX}`,
    formatPercent: (ratio) => `${formatNumber(Math.round(ratio * 100))}%`,
    formatCompactMoney: (amount) => {
      const roundToUnit = ({ size }) => Math.round((amount / size) * 10) / 10;
      const unit = COMPACT_UNITS.find(({ size }) => Math.abs(amount) >= size * 0.99995);
      return unit ? `${formatNumber(roundToUnit(unit))}${unit[language]}` : formatNumber(amount);
    },
  };
}
