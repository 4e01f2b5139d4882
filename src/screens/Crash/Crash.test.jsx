import { screen } from '@testing-library/react-native';
import { createShopState, press, renderApp } from '../../../dev/testing';
import { CACHE_KEY } from '../../stores/deviceCache';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

async function renderCrashedApp() {
  const app = await renderApp();
  await screen.findByText('Mộc Coffee');
  app.emit('shop:state', createShopState({ revenueByHour: null }));
  await screen.findByText('Something went wrong');
  return app;
}

test('recovers from a summary that cannot be rendered', async () => {
  await renderCrashedApp();
  await press('Restart QuanLive');

  expect(await screen.findByText('Mộc Coffee')).toBeOnTheScreen();
});

test('removes the saved figures while offline too', async () => {
  const { device, setOnline } = await renderCrashedApp();
  setOnline(false);
  await press('Restart QuanLive');

  expect(device.cacheStorage.values.has(CACHE_KEY)).toBe(false);
});
