/** Folds case and accents for search: "Đường" becomes "duong", from NFC or NFD, also if typed with ð. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[đð]/g, 'd')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the initials of the last two words, which tell Vietnamese names and branches apart. */
export function getInitials(name) {
  const words = name.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .slice(-2)
    .map((word) => word.match(/^\d{1,3}|./u)[0].toUpperCase())
    .join('');
}

/** Returns a key that sorts names in natural order: "T2" before "T10", whatever their accents. */
export const getNaturalSortKey = (name) =>
  normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(16, '0'));

/** Joins the parts that are present with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
