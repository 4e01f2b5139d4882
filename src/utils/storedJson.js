import { is } from 'superstruct';

/** Returns the JSON value of `key`, or null when it is missing, unreadable or not of `schema`. */
export async function readStoredJson(storage, key, schema) {
  try {
    const value = JSON.parse(await storage.getItem(key));
    return is(value, schema) ? value : null;
  } catch {
    return null;
  }
}
