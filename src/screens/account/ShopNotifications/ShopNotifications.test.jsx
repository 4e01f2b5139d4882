import { screen, waitFor } from '@testing-library/react-native';
import {
  createDeferredReply,
  createErrorReply,
  press,
  renderApp,
  SHOP_ID,
} from '../../../../dev/testing';

const SAVE_ROUTE = 'PUT /v1/shops/{shopId}/notification-preferences/{type}';

const renderSwitches = (routes) =>
  renderApp({ route: ['ShopNotifications', { shopId: SHOP_ID }], routes });

test('has every type on except those that the server lists as disabled', async () => {
  await renderSwitches({
    'GET /v1/notification-preferences': {
      shops: [{ shopId: SHOP_ID, disabledTypes: ['low_stock'] }],
    },
  });

  expect(await screen.findByRole('switch', { name: 'Low stock' })).not.toBeChecked();
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(5);
});

test('gives screen readers the explanation of a switch', async () => {
  await renderSwitches();

  expect(await screen.findByRole('switch', { name: 'Low stock' })).toHaveProp(
    'accessibilityHint',
    'Once a day for each item',
  );
});

test('moves a switch before the server answers', async () => {
  await renderSwitches({ [SAVE_ROUTE]: createDeferredReply() });
  await press('Cancelled items', 'switch');

  expect(
    await screen.findByRole('switch', { name: 'Cancelled items', checked: false }),
  ).toBeOnTheScreen();
});

test('saves the switch for its shop and type', async () => {
  const { server } = await renderSwitches();
  await press('Shop offline', 'switch');

  await waitFor(() =>
    expect(server.getRequests(SAVE_ROUTE)).toMatchObject([
      {
        path: `/v1/shops/${SHOP_ID}/notification-preferences/shop_offline`,
        body: { enabled: false },
      },
    ]),
  );
});

test('moves the switch back and says so when saving fails', async () => {
  await renderSwitches({ [SAVE_ROUTE]: createErrorReply(500, 'internal_error') });
  await press('Cancelled items', 'switch');

  await screen.findByText(/That change was not saved/);
  expect(
    await screen.findByRole('switch', { name: 'Cancelled items', checked: true }),
  ).toBeOnTheScreen();
});
