import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { getNaturalSortKey } from '../../../utils/text';

/**
 * Groups tables by area, both in natural order, and splits those in `state` into grid rows. The
 * counts of an area ignore the filter.
 */
export function groupTables(tables, { state, columnCount }) {
  const areas = Object.entries(groupBy(tables, 'area'));
  return sortBy(areas, ([area]) => getNaturalSortKey(area)).map(([area, areaTables]) => {
    const visibleTables = sortBy(
      areaTables.filter((table) => state === 'all' || table.state === state),
      [({ name }) => getNaturalSortKey(name), 'id'],
    );
    return {
      area,
      tableCount: areaTables.length,
      inUseCount: areaTables.filter((table) => table.state !== 'free').length,
      rows: chunk(visibleTables, columnCount).map((rowTables, index) => ({
        id: `${area}:${index}`,
        tables: rowTables,
      })),
    };
  });
}
