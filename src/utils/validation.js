import { array, refine, string, trimmed } from 'superstruct';

// The server's input rules. A rule returns true, or the translation key of its error message.

export const CODE_LENGTH = 8;

// The pattern of the HTML standard's e-mail input.
const EMAIL_PATTERN =
  /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d]([a-z\d-]{0,61}[a-z\d])?(\.[a-z\d]([a-z\d-]{0,61}[a-z\d])?)*$/i;

// The server counts code points, where `length` counts UTF-16 units.
const countCharacters = (text) => [...text].length;

export const displayNameSchema = refine(trimmed(string()), 'displayName', (name) => {
  if (!name) return 'validation.nameRequired';
  return countCharacters(name) <= 100 || 'validation.nameTooLong';
});

export const emailSchema = refine(trimmed(string()), 'email', (email) => {
  if (!email) return 'validation.emailRequired';
  return (email.length <= 254 && EMAIL_PATTERN.test(email)) || 'validation.emailInvalid';
});

export const passwordSchema = refine(string(), 'password', (password) => {
  if (!password) return 'validation.passwordRequired';
  if (countCharacters(password) < 8) return 'validation.passwordTooShort';
  return countCharacters(password) <= 128 || 'validation.passwordTooLong';
});

/** Reduces a typed or pasted pairing or invitation code to its letters and digits. */
export const normalizeCode = (text) =>
  text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);

export const codeSchema = refine(string(), 'code', (code) => {
  if (code.length !== CODE_LENGTH) return 'validation.codeIncomplete';
  return !/[01OI]/.test(code) || 'validation.codeAlphabet';
});

export const shopIdsSchema = refine(
  array(string()),
  'shopIds',
  (shopIds) => shopIds.length > 0 || 'validation.shopsRequired',
);
