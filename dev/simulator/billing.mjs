import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import { creditMember } from './members.mjs';
import { HOUR_MS, MINUTE_MS } from './time.mjs';

const PAYMENT_METHODS = ['transfer', 'cash', 'cash', 'e_wallet', 'card'];
const DELETION_REASONS = ['Tạo trùng hóa đơn', 'Tính nhầm bàn', 'Khách hủy đơn'];
/** Over two shifts, so that the last closed shift always lacks an invoice. */
const LATE_INVOICE_DELAY_MS = 17 * HOUR_MS;
const PROBABILITY = {
  splitBill: 0.04,
  splitPayment: 0.07,
  member: 0.2,
  discount: 0.08,
  edit: 0.012,
  deletion: 0.004,
};

const roundToThousand = (amount) => Math.round(amount / 1000) * 1000;

export function calculateLineTotal({ qty, unitPrice }) {
  return Math.round(qty * unitPrice);
}

export function createOrderLine({ profile, random }) {
  const [itemName, unitPrice, quantities = [1, 1, 1, 2]] = random.pickPopularItem(profile.menu);
  return { itemName, qty: random.pickItem(quantities), unitPrice };
}

function calculateTimeCharge({ openedAt, closedAt, hourlyRate }) {
  const minutes = Math.floor((Date.parse(closedAt) - Date.parse(openedAt)) / MINUTE_MS);
  return roundToThousand((Math.ceil(minutes / 15) * hourlyRate) / 4);
}

function createPayments({ random, dueIncidents }, total) {
  if (dueIncidents.delete('mismatch')) return [{ method: 'cash', amount: total - 10_000 }];
  if (dueIncidents.delete('splitPayment') || random.hasChance(PROBABILITY.splitPayment)) {
    const cashAmount = roundToThousand(total / 3);
    return [
      { method: 'transfer', amount: total - cashAmount },
      { method: 'cash', amount: cashAmount },
    ];
  }
  return [{ method: random.pickPopularItem(PAYMENT_METHODS), amount: total }];
}

function recordInvoice(shop, invoice) {
  shop.shift.invoices.set(invoice.id, invoice);
  shop.recordChange('invoice', invoice, invoice.revision);
}

function getEditedFields(invoice) {
  if (invoice.lines.length > 1 && !invoice.lines.at(-1).isAdjustment) {
    const total = invoice.total - calculateLineTotal(invoice.lines.at(-1));
    const payments = [{ method: invoice.payments[0].method, amount: total }];
    return { note: 'Tính dư món', lines: invoice.lines.slice(0, -1), total, payments };
  }
  const method = invoice.payments[0].method === 'cash' ? 'transfer' : 'cash';
  return { note: 'Đổi hình thức thanh toán', payments: [{ method, amount: invoice.total }] };
}

/** Edits or deletes the invoice a few minutes later, unless its shift has closed by then. */
function* reviseInvoice(shop, invoice, status) {
  const { random, profile } = shop;
  yield random.getInteger(MINUTE_MS, 6 * MINUTE_MS);
  if (!shop.shift.invoices.has(invoice.id)) return;
  recordInvoice(shop, {
    ...invoice,
    ...(status === 'edited'
      ? getEditedFields(invoice)
      : { note: random.pickItem(DELETION_REASONS) }),
    status,
    revision: invoice.revision + 1,
    staffName: random.pickPopularItem(profile.staffNames),
    updatedAt: shop.timestamp,
  });
}

/** The shift counts the invoice at once, but a handheld terminal delivers it hours later. */
function* deliverInvoiceLate(shop, invoice) {
  shop.shift.invoices.set(invoice.id, invoice);
  yield LATE_INVOICE_DELAY_MS;
  shop.recordChange('invoice', invoice, invoice.revision);
}

function issueInvoice(shop, { itemLines, staffName, sessionId, timeCharge = 0 }) {
  const { random, dueIncidents } = shop;
  const lines = [...itemLines];
  if (random.hasChance(PROBABILITY.discount)) {
    const unitPrice = -roundToThousand(sumBy(lines, calculateLineTotal) / 10);
    lines.push({ itemName: 'Giảm giá 10%', qty: 1, unitPrice, isAdjustment: true });
  }
  const total = sumBy(lines, calculateLineTotal) + timeCharge;
  const hasMismatch = dueIncidents.has('mismatch');
  shop.invoiceCount += 1;
  const invoice = {
    id: shop.generateId('invoice'),
    revision: 1,
    number: `HD${String(shop.invoiceCount).padStart(5, '0')}`,
    status: 'paid',
    createdAt: shop.timestamp,
    payments: createPayments(shop, total),
    staffName,
    sessionId,
    lines,
    timeCharge,
    total,
  };

  if (dueIncidents.delete('lateInvoice')) {
    shop.startProcess(deliverInvoiceLate(shop, invoice));
    return;
  }
  recordInvoice(shop, invoice);
  // A revision would repair the mismatch that the demo is meant to show.
  if (hasMismatch) return;
  if (dueIncidents.delete('edit') || random.hasChance(PROBABILITY.edit)) {
    shop.startProcess(reviseInvoice(shop, invoice, 'edited'));
  } else if (dueIncidents.delete('deletion') || random.hasChance(PROBABILITY.deletion)) {
    shop.startProcess(reviseInvoice(shop, invoice, 'deleted'));
  } else if (random.hasChance(PROBABILITY.member)) {
    creditMember(shop, invoice);
  }
}

/** Issues one invoice, or two for a split bill. The first carries the time charge. */
export function settleSession(shop, session) {
  const lines = session.lines
    .filter((line) => line.status === 'active')
    .map(({ itemName, qty, unitPrice }) => ({ itemName, qty, unitPrice }));
  const billCount = shop.random.hasChance(PROBABILITY.splitBill) ? 2 : 1;
  chunk(lines, Math.ceil(lines.length / billCount)).forEach((itemLines, index) =>
    issueInvoice(shop, {
      itemLines,
      staffName: session.staffName,
      sessionId: session.id,
      timeCharge: index === 0 ? calculateTimeCharge(session) : 0,
    }),
  );
}

export function* sellTakeaways(shop) {
  const { profile, random } = shop;
  for (;;) {
    yield (2 * random.getFraction() * HOUR_MS) / (profile.takeawaysPerHour * shop.demand);
    issueInvoice(shop, {
      itemLines: Array.from({ length: random.getInteger(1, 2) }, () => createOrderLine(shop)),
      staffName: random.pickItem(profile.staffNames),
    });
  }
}
