import { shareUnchangedRows } from './queryClient';

const createPages = (...pages) => ({
  pages: pages.map((ids) => ({ items: ids.map((id) => ({ id })) })),
});

test('keeps the identity of a row that a new row pushes to the next page', () => {
  const cached = createPages(['b', 'c'], ['d']);
  const shared = shareUnchangedRows(cached, createPages(['a', 'b'], ['c', 'd']));

  expect(shared.pages[1].items[0]).toBe(cached.pages[0].items[1]);
});

test('keeps the identity of an unchanged list with a new version', () => {
  const cached = { version: 1, items: [{ id: 'a' }] };
  const shared = shareUnchangedRows(cached, { version: 2, items: [{ id: 'a' }] });

  expect(shared.version).toBe(2);
  expect(shared.items).toBe(cached.items);
});
