import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';

/** Pairs the entries of two lists by `key`, and keeps the pairs whose `summarize` differs. */
function compareByKey(beforeEntries, afterEntries, key, summarize) {
  const getKeys = (entries) => entries.map((entry) => entry[key]);
  return union(getKeys(beforeEntries), getKeys(afterEntries))
    .map((name) => {
      const summarizeMatches = (entries) => {
        const matches = entries.filter((entry) => entry[key] === name);
        return matches.length > 0 ? summarize(matches) : null;
      };
      return {
        name,
        before: summarizeMatches(beforeEntries),
        after: summarizeMatches(afterEntries),
      };
    })
    .filter(({ before, after }) => !isEqual(before, after));
}

/**
 * Lists the lines (by item name) and the payments (by method) that differ between two revisions
 * of an invoice. `before` or `after` is null on the side that has no such entry.
 */
export function listChanges(before, after) {
  return {
    lines: compareByKey(before.lines, after.lines, 'itemName', (lines) =>
      lines.map(({ qty, unitPrice }) => ({ qty, unitPrice })),
    ),
    payments: compareByKey(before.payments, after.payments, 'method', (payments) =>
      sumBy(payments, 'amount'),
    ),
  };
}
