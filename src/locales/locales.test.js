import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ERROR_CODES } from '../../dev/testing/contract';
import { translations } from './index';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(one|other)$/;

const flattenTexts = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );

const en = new Map(flattenTexts(translations.en));
const vi = new Map(flattenTexts(translations.vi));

const getPlaceholders = (text) => [...new Set(text.match(/\{\{\w+/g))].sort();

function findLiteralKeys() {
  const featureNames = Object.keys(translations.en).join('|');
  const keyPattern = new RegExp(`'((?:${featureNames})\\.[\\w.]+)'`, 'g');
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => /(?<!\.test)\.jsx?$/.test(name))
    .map((name) => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .flatMap((source) => [...source.matchAll(keyPattern)].map(([, key]) => key));
}

test('both languages have the same keys, apart from the singular that Vietnamese lacks', () => {
  const expectedKeys = [...en.keys()].filter((key) => !key.endsWith('_one'));

  expect([...vi.keys()].sort()).toEqual(expectedKeys.sort());
});

test('every English plural has a singular', () => {
  const pluralKeys = [...en.keys()].filter((key) => key.endsWith('_other'));

  expect(pluralKeys.filter((key) => !en.has(key.replace(PLURAL_SUFFIX, '_one')))).toEqual([]);
});

test('both languages use the same placeholders', () => {
  const getEntries = (texts) =>
    [...vi.keys()].map((key) => [key, getPlaceholders(texts.get(key) ?? '')]);

  expect(getEntries(vi)).toEqual(getEntries(en));
});

test('every key that the source names exists', () => {
  const keys = [...en.keys()];
  const hasKey = (key) =>
    keys.some((other) => other.replace(PLURAL_SUFFIX, '') === key || other.startsWith(`${key}.`));

  expect(findLiteralKeys().filter((key) => !hasKey(key))).toEqual([]);
});

test("every error code of the server's API has a title and a message in both languages", () => {
  const keys = ERROR_CODES.flatMap((code) => [`errors.${code}.title`, `errors.${code}.message`]);

  expect(keys.filter((key) => !en.has(key) || !vi.has(key))).toEqual([]);
});
