import { getInitials, normalizeSearchText } from './text';

test.each(['NFC', 'NFD'])('folds %s Vietnamese for search', (form) => {
  expect(normalizeSearchText(' Đường  CÁT '.normalize(form))).toBe('duong cat');
});

test.each([
  ['Nguyễn Thị Lan Anh', 'LA'],
  ['Bếp Nhà Quận 10', 'Q10'],
  ['Mộc Coffee · Thảo Điền', 'TĐ'],
  ['ánh'.normalize('NFD'), 'Á'],
])('takes the initials of %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
