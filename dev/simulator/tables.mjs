import { calculateLineTotal, createOrderLine, settleSession } from './billing.mjs';
import { MINUTE_MS } from './time.mjs';

const CANCELLATION_REASONS = ['khách đổi món', 'order nhầm', 'hết nguyên liệu', 'khách chờ lâu'];
const CANCELLATION_PROBABILITY = 0.01;
const MERGE_PROBABILITY = 0.06;

export function createTables(shop) {
  const tables = shop.profile.areas.flatMap(({ name: area, tableNames, hourlyRate = 0 }) =>
    tableNames.map((name) => ({ area, name, hourlyRate })),
  );
  return tables.map((fields, index) => {
    const table = { ...fields, id: `table-${index + 1}`, session: null };
    recordTables(shop, [table], 'free', null);
    return table;
  });
}

function recordTables(shop, tables, state, session) {
  for (const table of tables) {
    table.session = session;
    const { id, area, name } = table;
    // Each session is kept, so that a past invoice still names its table.
    shop.recordChange('table', { id, area, name, state, session }, session?.id);
  }
}

/** A large party also takes the next table of the area, when that one is free. */
function chooseTables(shop, table) {
  const neighbour = shop.tables[shop.tables.indexOf(table) + 1];
  const canMerge = table.hourlyRate === 0 && neighbour?.area === table.area && !neighbour.session;
  return canMerge && shop.random.hasChance(MERGE_PROBABILITY) ? [table, neighbour] : [table];
}

function addLine(shop, session) {
  const line = {
    ...createOrderLine(shop),
    id: `line-${session.lines.length + 1}`,
    status: 'active',
  };
  return { ...session, lines: [...session.lines, line] };
}

function cancelLastLine(shop, session) {
  const line = session.lines.at(-1);
  shop.recordChange('activity', {
    id: shop.generateId('cancel'),
    type: 'item_cancel',
    staffName: shop.random.pickPopularItem(shop.profile.staffNames),
    targetRef: `session:${session.id}`,
    occurredAt: shop.timestamp,
    amount: calculateLineTotal(line),
    note: `${line.itemName} (${shop.random.pickItem(CANCELLATION_REASONS)})`,
  });
  return { ...session, lines: session.lines.with(-1, { ...line, status: 'cancelled' }) };
}

function* serveParty(shop, tables) {
  const { profile, random } = shop;
  let session = addLine(shop, {
    id: shop.generateId('session'),
    staffName: random.pickItem(profile.staffNames),
    guestCount: random.getInteger(...profile.guestCountRange) * tables.length,
    openedAt: shop.timestamp,
    hourlyRate: tables[0].hourlyRate,
    lines: [],
  });
  recordTables(shop, tables, 'occupied', session);

  // Parties order more at busy hours, which gives the revenue its daily and weekly shape.
  const orderCount = Math.ceil(random.getInteger(...profile.orderCountRange) * shop.demand);
  const stepMs = (random.getInteger(...profile.stayMinutesRange) * MINUTE_MS) / (orderCount + 1);
  for (let orderIndex = 0; orderIndex < orderCount; orderIndex += 1) {
    yield stepMs * (0.5 + random.getFraction());
    session = addLine(shop, session);
    recordTables(shop, tables, 'occupied', session);
    if (shop.dueIncidents.delete('cancellation') || random.hasChance(CANCELLATION_PROBABILITY)) {
      yield random.getInteger(20_000, 2 * MINUTE_MS);
      session = cancelLastLine(shop, session);
      recordTables(shop, tables, 'occupied', session);
    }
  }

  yield stepMs;
  session = { ...session, closedAt: shop.timestamp };
  recordTables(shop, tables, 'awaiting_payment', session);
  yield random.getInteger(3 * MINUTE_MS, 10 * MINUTE_MS);
  settleSession(shop, session);
  recordTables(shop, tables, 'free', null);
}

export function* serveTable(shop, table) {
  const [minStayMinutes] = shop.profile.stayMinutesRange;
  for (;;) {
    yield (shop.random.getFraction() * minStayMinutes * MINUTE_MS) / shop.demand;
    if (!table.session) yield* serveParty(shop, chooseTables(shop, table));
  }
}
