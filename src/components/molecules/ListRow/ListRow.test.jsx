import { screen } from '@testing-library/react-native';
import { renderInWindow } from '../../../../dev/testing/renderInWindow';
import { ListRow } from '.';

const SHORT_ROW = { title: 'Mộc Coffee', value: '12,450,000\u00A0₫' };

function renderRowBody(rowProps, window) {
  renderInWindow(<ListRow icon="cafe" {...rowProps} />, window);
  return screen.getByTestId('row-body');
}

test('keeps an ordinary amount beside its title on a narrow screen', () => {
  expect(renderRowBody(SHORT_ROW, { width: 320 })).toHaveStyle({ flexDirection: 'row' });
});

test('moves a 13-digit amount under a long title', () => {
  const longRow = {
    title: 'Mộc Coffee · Thảo Điền Thượng Hạng',
    value: '1,163,330,000,000\u00A0₫',
  };

  expect(renderRowBody(longRow, { width: 390 })).not.toHaveStyle({ flexDirection: 'row' });
});

test('moves every amount under its title at a text size of 200%', () => {
  const body = renderRowBody(SHORT_ROW, { width: 390, fontScale: 2 });

  expect(body).not.toHaveStyle({ flexDirection: 'row' });
});
