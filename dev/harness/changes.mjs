// Builders of agent changes for tests, screenshots and benchmarks. Each takes field overrides.
import { randomUUID } from 'node:crypto';

const STAFF_NAME = 'Minh Thư';

export function getTimestamp(minutesAgo = 0) {
  return new Date(Date.now() - minutesAgo * 60_000).toISOString();
}

export function buildShopChange(fields) {
  return {
    type: 'shop',
    data: { timezone: 'Asia/Ho_Chi_Minh', shiftDayStartTime: '04:00', ...fields },
  };
}

export function buildLine(fields) {
  const line = { itemName: 'Cà phê sữa đá', qty: 1, unitPrice: 30_000, status: 'active' };
  return { id: randomUUID(), ...line, ...fields };
}

export function buildSession(fields) {
  return {
    id: randomUUID(),
    staffName: STAFF_NAME,
    guestCount: 2,
    openedAt: getTimestamp(10),
    hourlyRate: 0,
    lines: [buildLine()],
    ...fields,
  };
}

/** Table `T<number>`, occupied when `fields` has a `session`. */
export function buildTableChange(number, fields = {}) {
  const state = fields.session ? 'occupied' : 'free';
  const data = { id: `table-${number}`, area: 'Tầng trệt', name: `T${number}`, state, ...fields };
  return { type: 'table', data };
}

export function buildInvoiceChange(total, fields) {
  const data = {
    id: randomUUID(),
    revision: 1,
    number: 'HD00001',
    status: 'paid',
    createdAt: getTimestamp(),
    staffName: STAFF_NAME,
    lines: [{ itemName: 'Cà phê sữa đá', qty: 1, unitPrice: total }],
    payments: [{ method: 'cash', amount: total }],
    total,
    ...fields,
  };
  return { type: 'invoice', data };
}

/** The next revision of an invoice. A new `total` also replaces its lines and payments. */
export function buildRevisionChange({ data }, fields) {
  const { total, lines, payments } = fields.total ? buildInvoiceChange(fields.total).data : data;
  const revision = { revision: data.revision + 1, updatedAt: getTimestamp(), status: 'edited' };
  return { type: 'invoice', data: { ...data, ...revision, total, lines, payments, ...fields } };
}

export function buildCancellationChange(fields) {
  const data = {
    id: randomUUID(),
    type: 'item_cancel',
    staffName: STAFF_NAME,
    targetRef: 'table:table-1',
    occurredAt: getTimestamp(),
    amount: 25_000,
    note: 'Bánh flan',
    ...fields,
  };
  return { type: 'activity', data };
}

export function buildShiftCloseChange(shift, fields) {
  const closing = { type: 'shift_close', targetRef: 'shift:Ca sáng', amount: shift.revenue };
  return buildCancellationChange({ ...closing, note: null, shift, ...fields });
}

export function buildInventoryChange(fields) {
  const item = { name: 'Sữa tươi', unit: 'lít', onHand: 24, minLevel: 10 };
  return {
    type: 'inventory_item',
    data: { id: randomUUID(), updatedAt: getTimestamp(), ...item, ...fields },
  };
}

export function buildMemberChange(fields) {
  const member = { name: 'Nguyễn Thị Thu Hà', visits: 12, spent: 2_340_000, points: 234 };
  return {
    type: 'member',
    data: { id: randomUUID(), lastVisitAt: getTimestamp(), ...member, ...fields },
  };
}

export function buildMemberTransactionChange(memberId, fields) {
  const transaction = { amount: 180_000, pointsDelta: 18, at: getTimestamp() };
  return {
    type: 'member_transaction',
    data: { id: randomUUID(), memberId, ...transaction, ...fields },
  };
}
