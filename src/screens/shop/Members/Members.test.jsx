import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { press } from '../../../../dev/testing';
import {
  createMember,
  createPagedRoute,
  createStateAtVersion,
  createTransaction,
  MEMBERS_ROUTE,
  renderTab,
  scrollList,
  TRANSACTIONS_ROUTE,
  waitForQuery,
} from '../../../../dev/testing/shopScreens';

const renderMembers = (members) =>
  renderTab('Members', { routes: { [MEMBERS_ROUTE]: createPagedRoute(members) } });

async function openMember(transactions) {
  const routes = {
    [TRANSACTIONS_ROUTE]: createPagedRoute(transactions, { member: createMember() }),
  };
  const app = await renderTab('Members', { routes });
  await press(/Nguyễn Thu Hà/);
  await screen.findByText('Total spent');
  return app;
}

test("shows a member's initials, visits, spending and points", async () => {
  await renderTab('Members');

  expect(await screen.findByRole('button', { name: /Nguyễn Thu Hà/ })).toHaveTextContent(
    'THNguyễn Thu Hà12 visits2,340,000 ₫234 points',
  );
});

test("loads a member's photo with the session's token", async () => {
  await renderMembers([createMember({ photoUrl: '/v1/photos/member-1.jpg' })]);
  await screen.findByText('Nguyễn Thu Hà');

  const [source] = [
    screen.getByTestId('avatar-photo', { includeHiddenElements: true }).props.source,
  ].flat();
  expect(source.uri).toMatch(/\/v1\/photos\/member-1\.jpg$/);
  expect(source.headers.Authorization).toMatch(/^Bearer /);
});

test('sorts by points on the server', async () => {
  const app = await renderTab('Members');
  await press('By points', 'radio');

  await waitForQuery(app, MEMBERS_ROUTE, { sort: 'points' });
});

test('sends one trimmed search when typing pauses', async () => {
  const app = await renderTab('Members');
  const field = await screen.findByRole('searchbox');
  ['t', 'th', 'thu '].forEach((text) => fireEvent.changeText(field, text));

  const getSearches = () =>
    app.server.getRequests(MEMBERS_ROUTE).flatMap(({ query }) => query.search ?? []);
  await waitFor(() => expect(getSearches()).toContain('thu'));
  expect(getSearches()).toEqual(['thu']);
});

test('leads from a search without matches back to every member', async () => {
  const app = await renderTab('Members');
  await screen.findByText('Nguyễn Thu Hà');
  app.server.setRoutes({ [MEMBERS_ROUTE]: createPagedRoute([]) });
  fireEvent.changeText(screen.getByRole('searchbox'), 'nam');
  await screen.findByText('No member matches your search');
  await press('Show all members');

  expect(await screen.findByText('Nguyễn Thu Hà')).toBeOnTheScreen();
});

test('says when the shop has no members', async () => {
  await renderMembers([]);

  expect(await screen.findByText('No members yet')).toBeOnTheScreen();
});

test('loads the next page near the end', async () => {
  await renderMembers(
    times(60, (index) => createMember({ id: `member-${index}`, name: `Khách ${index}` })),
  );
  await screen.findByText('Khách 0');
  scrollList(1900);

  expect(await screen.findByText('Khách 55')).toBeOnTheScreen();
});

test("follows a change of a member's totals", async () => {
  const app = await renderTab('Members');
  await screen.findByText('234 points');
  app.server.setRoutes({
    [MEMBERS_ROUTE]: createPagedRoute([createMember({ points: 250 })], { version: 2 }),
  });
  app.emit('shop:state', createStateAtVersion(2));

  expect(await screen.findByText('250 points')).toBeOnTheScreen();
});

describe('Member detail', () => {
  test("dates the last visit in the shop's timezone", async () => {
    await openMember([]);

    expect(screen.getByText('10 Jan 2027')).toBeOnTheScreen();
  });

  test("opens a transaction's invoice", async () => {
    const app = await openMember([createTransaction()]);
    await press(/HD118/);

    expect(app.getRoute()).toMatchObject({
      name: 'InvoiceDetail',
      params: { invoiceId: 'invoice:118' },
    });
  });

  test('does not link a transaction whose invoice was deleted', async () => {
    await openMember([createTransaction({ invoiceId: null, invoiceNumber: null })]);

    expect(await screen.findByText('Purchase')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Purchase/ })).toBeNull();
  });

  test('shows redeemed points with their sign', async () => {
    await openMember([
      createTransaction({ amount: 0, pointsDelta: -1500, invoiceId: null, invoiceNumber: null }),
    ]);

    expect(await screen.findByText('−1,500 points')).toBeOnTheScreen();
  });

  test('says when there are no transactions', async () => {
    await openMember([]);

    expect(screen.getByText('No transactions yet')).toBeOnTheScreen();
  });
});
