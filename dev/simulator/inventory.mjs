import round from 'lodash/round.js';
import { MINUTE_MS } from './time.mjs';

const UPDATE_INTERVAL_MS = 4 * MINUTE_MS;
const FRACTIONAL_UNITS = ['kg', 'lít'];
/** The first items of a profile are supplied short, so that the shop always has low stock. */
const SHORT_SUPPLY_ITEM_COUNT = 2;

function getRestockLevel({ minLevel, isShortSupplied }, random) {
  return minLevel * (isShortSupplied ? 0.7 : 2 + 2 * random.getFraction());
}

function recordItem(shop, { id, name, unit, minLevel, level }) {
  const onHand = round(level, FRACTIONAL_UNITS.includes(unit) ? 1 : 0);
  const updatedAt = shop.timestamp;
  shop.recordChange('inventory_item', { id, name, unit, onHand, minLevel, updatedAt });
}

export function* consumeStock(shop) {
  const { profile, random } = shop;
  const items = profile.stock.map(([name, unit, minLevel], index) => {
    const isShortSupplied = index < SHORT_SUPPLY_ITEM_COUNT;
    const item = { id: `stock-${index + 1}`, name, unit, minLevel, isShortSupplied };
    return { ...item, level: getRestockLevel(item, random) };
  });
  items.forEach((item) => recordItem(shop, item));

  for (;;) {
    yield UPDATE_INTERVAL_MS * (0.5 + random.getFraction());
    const item = random.pickItem(items);
    const reorderLevel = item.isShortSupplied ? 0 : item.minLevel * 0.95;
    const usage = item.minLevel * 0.3 * random.getFraction();
    item.level =
      item.level <= reorderLevel ? getRestockLevel(item, random) : Math.max(0, item.level - usage);
    recordItem(shop, item);
  }
}
