import { screen } from '@testing-library/react-native';
import { createShopState, press, renderApp } from '../../../dev/testing';

test('recovers from a summary that cannot be rendered', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { emit } = await renderApp();
  await screen.findByText('Mộc Coffee');
  emit('shop:state', createShopState({ revenueByHour: null }));
  await press('Restart QuanLive');

  expect(await screen.findByText('Mộc Coffee')).toBeOnTheScreen();
  logError.mockRestore();
});
