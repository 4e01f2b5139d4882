import { screen } from '@testing-library/react-native';
import { renderInWindow } from '../../../../dev/testing/renderInWindow';
import { FittedText } from '.';

const LARGE_TEXT_WINDOW = { width: 320, fontScale: 2 };

function renderText(text, window) {
  renderInWindow(<FittedText variant="bodyStrong">{text}</FittedText>, window);
  return screen.getByText(text);
}

test('follows the system text size when the amount fits', () => {
  expect(renderText('85,000\u00A0₫', LARGE_TEXT_WINDOW)).toHaveProp('allowFontScaling', true);
});

test('limits the size of an amount that is wider than a card', () => {
  const text = renderText('999,999,999,999\u00A0₫', LARGE_TEXT_WINDOW);

  expect(text).toHaveProp('allowFontScaling', false);
  expect(text).toHaveStyle({ fontSize: 254 / (17 * 0.58) });
});

test('lets a long name wrap instead of shrinking it', () => {
  const text = renderText('Nguyễn Huỳnh Phương Nghi Thượng Hạng', LARGE_TEXT_WINDOW);

  expect(text).toHaveProp('allowFontScaling', true);
});
