import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { press, SHOP_ID } from '../../../../dev/testing';
import {
  createInventoryItem,
  getTexts,
  INVENTORY_ROUTE,
  renderTab,
} from '../../../../dev/testing/shopScreens';
import * as figureModule from '../../../components/atoms/Figure';
import * as textModule from '../../../utils/text';

const getItemNames = () => getTexts(/^(Đường cát|Cà phê hạt|Bánh flan|Sữa tươi)$/);

const createStockRoutes = (itemCount) => ({
  [INVENTORY_ROUTE]: {
    items: times(itemCount, (index) => createInventoryItem(`item-${index}`, `Hàng ${index}`)),
    version: 1,
  },
});

async function typeSearch(text) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

afterEach(() => jest.restoreAllMocks());

test('flags out-of-stock and low items and lists them first', async () => {
  await renderTab('Inventory');
  await screen.findByText('Out of stock');

  expect(getTexts(/^(Out of stock|Low)$/)).toEqual(['Out of stock', 'Low']);
  expect(getItemNames()).toEqual(['Sữa tươi', 'Cà phê hạt', 'Bánh flan', 'Đường cát']);
});

test('shows quantities as sent, negative ones included', async () => {
  await renderTab('Inventory');

  expect(await screen.findByText('−2 l')).toBeOnTheScreen();
  expect(screen.getByText('2.4 kg')).toBeOnTheScreen();
  expect(screen.getByText('Minimum 5 kg')).toBeOnTheScreen();
});

test.each(['duong', ' ĐƯỜNG ', 'Ðường', 'Đường'.normalize('NFD'), 'cat duong'])(
  'finds "Đường cát" by %j while offline',
  async (text) => {
    const app = await renderTab('Inventory');
    await screen.findByText('Sữa tươi');
    app.setOnline(false);
    await typeSearch(text);

    await waitFor(() => expect(getItemNames()).toEqual(['Đường cát']));
  },
);

test('keeps only low items with the toggle', async () => {
  await renderTab('Inventory');
  await press('Low only (2)', 'switch');

  expect(getItemNames()).toEqual(['Sữa tươi', 'Cà phê hạt']);
});

test("starts with the toggle on from the shop card's low-stock count", async () => {
  await renderTab('Inventory', { params: { isLowOnly: true } });

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('leads from a search without matches back to every item', async () => {
  await renderTab('Inventory');
  await typeSearch('bia');
  await screen.findByText('No item matches your search');
  await press('Show all items');

  await waitFor(() => expect(getItemNames()).toHaveLength(4));
});

test('says when the shop has no stock items', async () => {
  await renderTab('Inventory', { routes: createStockRoutes(0) });

  expect(await screen.findByText('No stock items yet')).toBeOnTheScreen();
});

test('searches 5,000 items without normalizing their names again', async () => {
  await renderTab('Inventory', { routes: createStockRoutes(5000) });
  await screen.findByText('Hàng 0');
  const normalizeSpy = jest.spyOn(textModule, 'normalizeSearchText');
  await typeSearch('hang 4999');

  expect(await screen.findByText('Hàng 4999')).toBeOnTheScreen();
  expect(normalizeSpy).toHaveBeenCalledTimes(1);
});

test('applies 100 events without a request or a render of another row', async () => {
  const figureSpy = jest.spyOn(figureModule, 'Figure');
  const app = await renderTab('Inventory');
  await screen.findByText('Đường cát');
  const requestCount = app.server.getRequests(INVENTORY_ROUTE).length;
  figureSpy.mockClear();

  for (let version = 2; version <= 101; version += 1) {
    const items = [createInventoryItem('sugar', 'Đường cát', { onHand: 100 + version })];
    app.emit('inventory:change', {
      shopId: SHOP_ID,
      version,
      previousVersion: version - 1,
      items,
      removedIds: [],
    });
  }

  await screen.findByText('201 kg');
  const renderedIds = figureSpy.mock.calls.map(([{ identity }]) => identity);
  expect(renderedIds.filter((id) => ['coffee', 'flan', 'milk'].includes(id))).toEqual([]);
  expect(renderedIds).toContain('sugar');
  expect(app.server.getRequests(INVENTORY_ROUTE)).toHaveLength(requestCount);
});

test('scrolls to and highlights the item of a tapped push', async () => {
  await renderTab('Inventory', { params: { itemId: 'item-150' }, routes: createStockRoutes(200) });

  expect(await screen.findByTestId('highlighted-row')).toHaveTextContent(/Hàng 150/);
});

test('shows a notice when the item of a tapped push is gone', async () => {
  await renderTab('Inventory', { params: { itemId: 'gone' } });

  expect(await screen.findByText('That item is no longer in the inventory.')).toBeOnTheScreen();
});
