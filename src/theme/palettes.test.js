import { themes } from './themes';

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'error', 'warning'].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...['primary', 'success', 'warning', 'error'].map((color) => [color, `${color}Container`]),
  ['textSecondary', 'neutralContainer'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['brand', 'onHeader'],
];

// The formulas of WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', 'live'],
  ['light', 'stale'],
  ['dark', 'live'],
  ['dark', 'stale'],
])('text has a contrast of 4.5 in the %s %s theme', (scheme, freshness) => {
  const { colors } = themes[scheme][freshness];
  const pairs = [
    ...TEXT_PAIRS.map((names) => names.map((name) => colors[name])),
    ...colors.headerGradient.map((stop) => [colors.onHeaderSecondary, stop]),
  ];

  expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
});
