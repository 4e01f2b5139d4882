import { screen, waitFor } from '@testing-library/react-native';
import { createErrorReply, createShop, press, renderApp, SHOP_ID } from '../../../../dev/testing';
import {
  createClosedSession,
  createFreeTable,
  createInvoiceRow,
  createStateAtVersion,
  createTableDetail,
  SESSION_ROUTE,
  TABLE_ROUTE,
} from '../../../../dev/testing/shopScreens';

const freeTable = createTableDetail({ ...createFreeTable('VIP 1'), isOpen: false, lines: [] });

const renderDetail = (params, options) =>
  renderApp({ route: ['TableDetail', { shopId: SHOP_ID, ...params }], ...options });

const renderSession = (session, params) =>
  renderDetail({ sessionId: 'session:VIP-1', ...params }, { routes: { [SESSION_ROUTE]: session } });

test("shows the session's subtotal, staff, guests and times in the shop's timezone", async () => {
  await renderSession(createTableDetail());

  expect(await screen.findByTestId('table-subtotal')).toHaveTextContent('105,000 ₫');
  for (const text of ['VIP 1', 'Private rooms', 'Minh Thư', '2', '19:02', '40 min']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('strikes through and labels a cancelled line', async () => {
  await renderSession(createTableDetail());

  expect(await screen.findByText('Bánh flan')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test('explains the time charge', async () => {
  await renderSession(createTableDetail());

  expect(await screen.findByText('45 min at 60,000 ₫/hour')).toBeOnTheScreen();
  expect(screen.getByText(/15-minute blocks/)).toBeOnTheScreen();
});

test('leaves out the time charge without an hourly rate', async () => {
  await renderSession(createTableDetail({ hourlyRate: 0, timeCharge: 0, subtotal: 60_000 }));
  await screen.findByText('Order');

  expect(screen.queryByText('Time charge')).toBeNull();
});

test('steps the charge without an event when the server says to read again', async () => {
  const app = await renderSession(createTableDetail({ refreshInSeconds: 1 }));
  await screen.findByText('40 min');
  const laterSession = {
    elapsedMinutes: 46,
    chargedMinutes: 60,
    timeCharge: 60_000,
    subtotal: 120_000,
  };
  app.server.setRoutes({ [SESSION_ROUTE]: createTableDetail(laterSession) });

  expect(await screen.findByText('46 min')).toBeOnTheScreen();
  expect(screen.getByTestId('table-subtotal')).toHaveTextContent('120,000 ₫');
});

test('does not claim to update live while the shop is offline', async () => {
  await renderDetail(
    { sessionId: 'session:VIP-1' },
    { shops: [createShop({ agentStatus: 'offline' })] },
  );
  await screen.findByText('Order');

  expect(screen.queryByText('Updates live')).toBeNull();
});

test('names every table of a merged session', async () => {
  await renderSession(createTableDetail({ name: 'T10', mergedTableNames: ['T2'], isMerged: true }));

  expect(await screen.findByRole('heading', { name: 'T2 + T10' })).toBeOnTheScreen();
});

test('says that a table was paid while on screen, and opens its invoice', async () => {
  const app = await renderDetail({ tableId: 'VIP-1' });
  await waitFor(() => expect(app.server.getRequests(SESSION_ROUTE)).not.toHaveLength(0));
  app.server.setRoutes({
    [TABLE_ROUTE]: { ...freeTable, version: 2 },
    [SESSION_ROUTE]: createClosedSession({ invoices: [createInvoiceRow(118)], version: 2 }),
  });
  app.emit('shop:state', createStateAtVersion(2));

  expect(await screen.findByText('This table has been paid')).toBeOnTheScreen();
  await press(/HD118/);
  expect(app.getRoute()).toMatchObject({
    name: 'InvoiceDetail',
    params: { invoiceId: 'invoice:118' },
  });
});

test('shows the order when guests sit down at a free table', async () => {
  const app = await renderDetail({ tableId: 'VIP-1' }, { routes: { [TABLE_ROUTE]: freeTable } });
  await screen.findByText('This table is free');
  const session = createTableDetail({ version: 2 });
  app.server.setRoutes({ [TABLE_ROUTE]: session, [SESSION_ROUTE]: session });
  app.emit('shop:state', createStateAtVersion(2));

  expect(await screen.findByText('Cà phê sữa đá')).toBeOnTheScreen();
});

test('says that a removed table is no longer available', async () => {
  await renderDetail(
    { tableId: 'gone' },
    { routes: { [TABLE_ROUTE]: createErrorReply(404, 'not_found') } },
  );

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

describe('as the target of an activity', () => {
  const params = { prefersInvoice: true };

  test('shows the invoice of a session that has ended', async () => {
    await renderSession(createClosedSession({ invoices: [createInvoiceRow(118)] }), params);

    expect(await screen.findByRole('heading', { name: 'Invoice HD118' })).toBeOnTheScreen();
  });

  test('lists the invoices of a split bill', async () => {
    const invoices = [createInvoiceRow(118), createInvoiceRow(119)];
    await renderSession(createClosedSession({ invoices }), params);

    expect(await screen.findAllByRole('button', { name: /HD11[89]/ })).toHaveLength(2);
  });

  test('labels a session that ended without an invoice', async () => {
    await renderSession(createClosedSession(), params);

    expect(await screen.findByText('This session ended without a paid invoice')).toBeOnTheScreen();
    expect(screen.getByText('Closed at 19:42.')).toBeOnTheScreen();
  });

  test('stays on a session that is paid while on screen', async () => {
    const app = await renderSession(createTableDetail(), params);
    await screen.findByText('Updates live');
    app.server.setRoutes({
      [SESSION_ROUTE]: createClosedSession({ invoices: [createInvoiceRow(118)], version: 2 }),
    });
    app.emit('shop:state', createStateAtVersion(2));

    expect(await screen.findByText('This table has been paid')).toBeOnTheScreen();
  });
});
