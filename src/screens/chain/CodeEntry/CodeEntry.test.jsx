import { screen } from '@testing-library/react-native';
import {
  createErrorReply,
  createShop,
  fillFields,
  press,
  renderApp,
} from '../../../../dev/testing';

const LINK_ROUTE = 'POST /v1/shops/link';
const ACCEPT_ROUTE = 'POST /v1/invitations/acceptance';

describe('Link shop', () => {
  const renderLinkShop = (routes) => renderApp({ shops: [], route: ['LinkShop'], routes });

  async function submitCode(code) {
    await fillFields({ 'Pairing code': code });
    await press('Link shop');
  }

  test('leads to Chain overview with the linked shop', async () => {
    const { server, getRoute } = await renderLinkShop();
    server.setRoutes({ 'GET /v1/shops': { shops: [createShop()] } });
    await submitCode('K7MQ4XRD');

    expect(await screen.findByText('Mộc Coffee')).toBeOnTheScreen();
    expect(getRoute().name).toBe('ChainOverview');
  });

  test('ignores case, spaces and hyphens in a pasted code', async () => {
    const { server } = await renderLinkShop();
    await submitCode(' k7mq – 4x-rd\n');

    await screen.findByText('Mộc Coffee is linked.');
    expect(server.getRequests(LINK_ROUTE)[0].body).toEqual({ code: 'K7MQ4XRD' });
  });

  test.each([
    ['K7MQ', 'Enter all 8 characters of the code.'],
    ['K7MQ4XR0', 'Codes never contain 0, O, 1 or I. Check those characters.'],
  ])(
    'explains the malformed code %s without spending an attempt',
    async (code, expectedMessage) => {
      const { server } = await renderLinkShop();
      await submitCode(code);

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(server.getRequests(LINK_ROUTE)).toHaveLength(0);
    },
  );

  test.each([
    ['pairing_code_unknown', 404, 'Unknown code'],
    ['pairing_code_expired', 403, 'Expired code'],
    ['shop_already_linked', 409, 'Already linked'],
    ['owner_role_required', 403, 'Only owners can do this'],
  ])('explains %s', async (code, status, expectedTitle) => {
    await renderLinkShop({ [LINK_ROUTE]: createErrorReply(status, code) });
    await submitCode('K7MQ4XRD');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('clears the refusal when the code is edited', async () => {
    await renderLinkShop({ [LINK_ROUTE]: createErrorReply(403, 'pairing_code_expired') });
    await submitCode('K7MQ4XRD');
    await screen.findByText('Expired code');
    await fillFields({ 'Pairing code': 'K7M' });

    expect(screen.queryByText('Expired code')).toBeNull();
  });
});

describe('Invitation', () => {
  async function acceptInvitation(routes) {
    const { server } = await renderApp({ shops: [], route: ['LinkShop'] });
    await press('Enter your invitation');
    server.setRoutes(routes);
    await fillFields({ 'Invitation code': 'K7MQ4XRD' });
    await press('Accept invitation');
  }

  test('leads to Chain overview with the granted shop', async () => {
    await acceptInvitation({ 'GET /v1/shops': { shops: [createShop({ role: 'manager' })] } });

    expect(await screen.findByText('Mộc Coffee')).toBeOnTheScreen();
  });

  test.each([
    ['invitation_unknown', 404, 'Unknown invitation'],
    ['invitation_expired', 403, 'Expired invitation'],
    ['invitation_email_mismatch', 403, 'This invitation is for another e-mail'],
  ])('explains %s', async (code, status, expectedTitle) => {
    await acceptInvitation({ [ACCEPT_ROUTE]: createErrorReply(status, code) });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
