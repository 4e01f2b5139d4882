import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { getNaturalSortKey, normalizeSearchText } from '../../../utils/text';

const LEVELS_BY_URGENCY = ['out', 'low', 'enough'];

/** @returns {'out' | 'low' | 'enough'} */
export function getStockLevel({ onHand, isLow }) {
  if (onHand <= 0) return 'out';
  return isLow ? 'low' : 'enough';
}

// An unchanged item keeps its identity across events, so its name is normalized once.
const getIndexEntry = memoize((item) => ({
  item,
  searchText: normalizeSearchText(item.name),
  sortKey: `${LEVELS_BY_URGENCY.indexOf(getStockLevel(item))}${getNaturalSortKey(item.name)}`,
}));
getIndexEntry.cache = new WeakMap();

/** Returns the items in display order, out of stock and low first, ready for `searchStock`. */
export const indexStock = (items) => sortBy(items.map(getIndexEntry), 'sortKey');

/** Returns the indexed items whose name contains every word of `searchText`. */
export function searchStock(index, { searchText, isLowOnly }) {
  const words = normalizeSearchText(searchText).split(' ');
  return index
    .filter(({ item }) => item.isLow || !isLowOnly)
    .filter((entry) => words.every((word) => entry.searchText.includes(word)))
    .map(({ item }) => item);
}
