import * as v from 'valibot';

// The server's input rules. Each message is a translation key.

export const CODE_LENGTH = 8;

// The server counts code points, where `length` counts UTF-16 units.
const countCharacters = (text) => [...text].length;

export const displayNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('validation.nameRequired'),
  v.check((name) => countCharacters(name) <= 100, 'validation.nameTooLong'),
);

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('validation.emailRequired'),
  v.maxLength(254, 'validation.emailInvalid'),
  v.rfcEmail('validation.emailInvalid'),
);

export const passwordSchema = v.pipe(
  v.string(),
  v.nonEmpty('validation.passwordRequired'),
  v.check((password) => countCharacters(password) >= 8, 'validation.passwordTooShort'),
  v.check((password) => countCharacters(password) <= 128, 'validation.passwordTooLong'),
);

/** Reduces a typed or pasted pairing or invitation code to its letters and digits. */
export const normalizeCode = (text) =>
  text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);

export const codeSchema = v.pipe(
  v.string(),
  v.length(CODE_LENGTH, 'validation.codeIncomplete'),
  v.regex(/^[^01OI]+$/, 'validation.codeAlphabet'),
);

export const shopIdsSchema = v.pipe(v.array(v.string()), v.nonEmpty('validation.shopsRequired'));
