import { validate } from 'superstruct';
import { displayNameSchema, emailSchema, passwordSchema } from './validation';

const getMessage = (value, schema) =>
  validate(value, schema, { coerce: true })[0]?.failures()[0].message;

test.each(['lan@example.com', "o'brien+shop@mail.example.vn", ' LAN@EXAMPLE.COM '])(
  'accepts the e-mail address "%s"',
  (email) => {
    expect(getMessage(email, emailSchema)).toBeUndefined();
  },
);

test.each(['lan', 'lan@', 'lan anh@example.com', 'lan@example..com', 'lân@example.com'])(
  'refuses the e-mail address "%s"',
  (email) => {
    expect(getMessage(email, emailSchema)).toBe('validation.emailInvalid');
  },
);

test('refuses a name of only spaces', () => {
  expect(getMessage('   ', displayNameSchema)).toBe('validation.nameRequired');
});

test('counts the length of a password in code points', () => {
  expect(getMessage('🔑'.repeat(7), passwordSchema)).toBe('validation.passwordTooShort');
});
