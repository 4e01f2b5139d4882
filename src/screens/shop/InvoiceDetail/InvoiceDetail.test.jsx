import { screen } from '@testing-library/react-native';
import { press, renderApp, SHOP_ID } from '../../../../dev/testing';
import {
  createInvoice,
  createInvoiceContent,
  createInvoiceLine,
  INVOICE_ROUTE,
} from '../../../../dev/testing/shopScreens';

async function renderInvoice(overrides) {
  const app = await renderApp({
    route: ['InvoiceDetail', { shopId: SHOP_ID, invoiceId: 'invoice:118' }],
    routes: { [INVOICE_ROUTE]: createInvoice(overrides) },
  });
  await screen.findByText('Payments');
  return app;
}

const createEdit = (overrides) => ({
  type: 'invoice_edit',
  staffName: 'Quốc Bảo',
  note: null,
  occurredAt: '2027-01-10T12:40:00Z',
  before: createInvoiceContent(),
  after: createInvoiceContent(),
  ...overrides,
});

const renderEdit = (overrides) =>
  renderInvoice({ status: 'edited', history: [createEdit(overrides)] });

const getChanges = () =>
  screen
    .getAllByLabelText(/: from /)
    .map(({ props }) => props['aria-label'].replaceAll('\u00A0', ' '));

test('shows the lines, time charge and payments', async () => {
  await renderInvoice();

  expect(screen.getByTestId('invoice-total')).toHaveTextContent('105,000 ₫');
  for (const text of ['Cà phê sữa đá', '30,000 ₫ each', 'Time charge', '45,000 ₫', 'Cash']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the difference from the lines as one row', async () => {
  await renderInvoice({ total: 95_000, adjustmentAmount: -10_000 });

  expect(screen.getByText('Discounts, tax and fees')).toBeOnTheScreen();
  expect(screen.getByText('−10,000 ₫')).toBeOnTheScreen();
});

test('labels a negative payment as change, without a warning', async () => {
  await renderInvoice({
    payments: [
      { method: 'card', amount: 125_000 },
      { method: 'cash', amount: -20_000 },
    ],
  });

  expect(screen.getByText('Change given')).toBeOnTheScreen();
  expect(screen.queryByText('Payments do not match the total')).toBeNull();
});

test('labels a negative total as a refund', async () => {
  await renderInvoice({ total: -30_000, payments: [{ method: 'cash', amount: -30_000 }] });

  expect(screen.getByText('Refund')).toBeOnTheScreen();
  expect(screen.getByText('Refunded')).toBeOnTheScreen();
});

test('says by how much the payments miss the total', async () => {
  await renderInvoice({ hasPaymentMismatch: true, paidAmount: 95_000 });

  expect(screen.getByText('They add up to 95,000 ₫, which is 10,000 ₫ less.')).toBeOnTheScreen();
});

test('says who edited the invoice, when and why', async () => {
  await renderEdit({ note: 'Wrong table' });

  expect(screen.getByText('Quốc Bảo · 19:40, 10 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText('Reason: Wrong table')).toBeOnTheScreen();
});

test('shows changed, removed and added lines before and after, and no unchanged one', async () => {
  const tea = createInvoiceLine('Trà đá', 1, 5000);
  await renderEdit({
    before: createInvoiceContent({
      lines: [
        tea,
        createInvoiceLine('Bạc xỉu', 2, 35_000),
        createInvoiceLine('Bánh flan', 1, 25_000),
      ],
    }),
    after: createInvoiceContent({
      total: 80_000,
      lines: [
        tea,
        createInvoiceLine('Bạc xỉu', 1, 35_000),
        createInvoiceLine('Trà đào', 1, 35_000),
      ],
    }),
  });

  expect(getChanges()).toEqual([
    'Bạc xỉu: from 2 × 35,000 ₫ to 1 × 35,000 ₫',
    'Bánh flan: from 1 × 25,000 ₫ to Removed',
    'Trà đào: from Not on the invoice to 1 × 35,000 ₫',
    'Total: from 105,000 ₫ to 80,000 ₫',
  ]);
});

test('shows a change of payment method', async () => {
  await renderEdit({
    after: createInvoiceContent({ payments: [{ method: 'card', amount: 105_000 }] }),
  });

  expect(getChanges()).toEqual([
    'Cash: from 105,000 ₫ to 0 ₫',
    'Card: from 0 ₫ to 105,000 ₫',
    'Total: from 105,000 ₫ to 105,000 ₫',
  ]);
});

test('explains an edit that has no earlier version', async () => {
  await renderEdit({ before: null });

  expect(screen.getByText(/edited before it first synced/)).toBeOnTheScreen();
});

test('shows what was on an invoice that was emptied as it was deleted', async () => {
  const deletion = createEdit({
    type: 'invoice_delete',
    before: createInvoiceContent({ lines: [createInvoiceLine('Bạc xỉu', 3, 35_000)] }),
    after: createInvoiceContent({ total: 0, lines: [] }),
  });
  await renderInvoice({ status: 'deleted', total: 0, lines: [], history: [deletion] });

  expect(getChanges()).toEqual([
    'Bạc xỉu: from 3 × 35,000 ₫ to Removed',
    'Total: from 105,000 ₫ to 0 ₫',
  ]);
});

test('labels an invoice that is deleted while on screen', async () => {
  const app = await renderInvoice();
  const history = [createEdit({ type: 'invoice_delete' })];
  app.server.setRoutes({
    [INVOICE_ROUTE]: createInvoice({ status: 'deleted', history, version: 2 }),
  });
  app.emit('invoice:change', { shopId: SHOP_ID, version: 2 });

  expect(await screen.findByText('This invoice was deleted')).toBeOnTheScreen();
  expect(screen.getByText('Invoice deleted')).toBeOnTheScreen();
});

test("opens the table's session", async () => {
  await renderInvoice();
  await press(/Order at VIP 1/);

  expect(await screen.findByText('Bánh flan')).toBeOnTheScreen();
});
