import { screen, waitFor } from '@testing-library/react-native';
import {
  createChain,
  createDeferredReply,
  createErrorReply,
  createShopId,
  fillFields,
  press,
  renderApp,
  SHOP_ID,
} from '../../../../dev/testing';
import { createInvitation, createPerson, OWNER } from '../../../../dev/testing/fixtures/team';

const MANAGER_SHOPS_ROUTE = 'PUT /v1/team/{accountId}/shops';

const createTeamRoute = (people, invitations = []) => ({
  'GET /v1/team': { people: [OWNER, ...people], invitations },
});

const renderTeam = (routes) => renderApp({ route: ['Team'], shops: createChain(2), routes });

test('lists people and invitations with their shops', async () => {
  await renderTeam();

  expect(await screen.findByRole('button', { name: 'Quốc Bảo' })).toHaveTextContent(
    /Manager · Shop 1/,
  );
  expect(screen.getByText('Shop 1 · Expires 17 Jan')).toBeOnTheScreen();
});

describe('inviting', () => {
  async function openInvitation() {
    const app = await renderTeam(createTeamRoute([]));
    await screen.findByText('No managers yet');
    await press('Invite a manager');
    await fillFields({ 'E-mail': 'yen@example.com' });
    return app;
  }

  test('sends the chosen shops and lists the invitation on return', async () => {
    const { server } = await openInvitation();
    await press('Shop 2', 'checkbox');
    server.setRoutes(createTeamRoute([], [createInvitation()]));
    await press('Send invitation');

    expect(await screen.findByText('yen@example.com')).toBeOnTheScreen();
    expect(server.getRequests('POST /v1/invitations')[0].body).toEqual({
      email: 'yen@example.com',
      shopIds: [createShopId(2)],
    });
  });

  test('requires a shop', async () => {
    await openInvitation();
    await press('Send invitation');

    expect(await screen.findByText('Choose at least one shop.')).toBeOnTheScreen();
  });
});

test('cancels an invitation after asking', async () => {
  const { server } = await renderTeam();
  await press('Cancel the invitation to yen@example.com');
  server.setRoutes(createTeamRoute([]));
  await press('Cancel invitation');

  expect(await screen.findByText('No managers yet')).toBeOnTheScreen();
  expect(server.getRequests('DELETE /v1/invitations/{id}')).toHaveLength(1);
});

describe('a manager', () => {
  async function openManager() {
    const app = await renderTeam();
    await press(/Quốc Bảo/);
    await press('Shop 2', 'checkbox');
    return app;
  }

  test('gets the shops that are checked', async () => {
    const { getRoute, server } = await openManager();
    await press('Save');

    await waitFor(() => expect(getRoute().name).toBe('Team'));
    expect(server.getRequests(MANAGER_SHOPS_ROUTE)[0].body).toEqual({
      shopIds: [SHOP_ID, createShopId(2)],
    });
  });

  test('is removed from every shop after asking', async () => {
    const { getRoute, server } = await openManager();
    await press('Remove manager');
    await press('Remove');

    await waitFor(() => expect(getRoute().name).toBe('Team'));
    expect(server.getRequests(MANAGER_SHOPS_ROUTE)[0].body).toEqual({ shopIds: [] });
  });
});

describe('another owner', () => {
  async function openOwner(canRemove) {
    const app = await renderTeam(
      createTeamRoute([createPerson({ shops: [{ shopId: SHOP_ID, role: 'owner', canRemove }] })]),
    );
    await press(/Quốc Bảo/);
    return app;
  }

  test('who linked later can be removed', async () => {
    const { server } = await openOwner(true);
    await press('Remove from Shop 1');
    await press('Remove');

    await screen.findByText('Access updated for Quốc Bảo.');
    expect(server.getRequests(`DELETE /v1/shops/${SHOP_ID}/people/{accountId}`)).toHaveLength(1);
  });

  test('who linked earlier cannot be removed', async () => {
    await openOwner(false);

    expect(await screen.findByText('Linked this shop before you')).toBeOnTheScreen();
    expect(screen.queryByText('Remove')).toBeNull();
  });
});

describe('unlinking', () => {
  async function unlinkShop(routes) {
    const { server } = await renderApp({ route: ['LinkedShops'], routes });
    await press('Unlink Mộc Coffee');
    server.setRoutes({ 'GET /v1/shops': createDeferredReply() });
    await press('Unlink');
  }

  test('removes the shop', async () => {
    await unlinkShop();

    expect(await screen.findByText('No shops linked')).toBeOnTheScreen();
  });

  test('tells the last owner why it is refused', async () => {
    await unlinkShop({
      'DELETE /v1/shops/{shopId}/link': createErrorReply(409, 'last_owner', {
        shopNames: ['Mộc Coffee'],
      }),
    });

    expect(await screen.findByText(/A shop must keep an owner/)).toBeOnTheScreen();
  });
});
