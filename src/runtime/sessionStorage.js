import { array, string, type } from 'superstruct';
import { readStoredJson } from '../utils/storedJson';

export const SESSION_KEY = 'session';
const PENDING_SIGN_OUTS_KEY = 'pendingSignOuts';

const sessionSchema = type({
  token: string(),
  account: type({ id: string(), email: string(), displayName: string() }),
});

/** Stores the session, and the tokens whose sign-out has not reached the server yet. */
export function createSessionStorage(tokenStorage) {
  const readValue = (key, schema) => readStoredJson(tokenStorage, key, schema);
  const writeValue = (key, value) => tokenStorage.setItem(key, JSON.stringify(value));
  const readPendingSignOuts = async () =>
    (await readValue(PENDING_SIGN_OUTS_KEY, array(string()))) ?? [];

  return {
    readSession: () => readValue(SESSION_KEY, sessionSchema),
    writeSession: ({ token, account }) => writeValue(SESSION_KEY, { token, account }),
    removeSession: () => tokenStorage.removeItem(SESSION_KEY),
    readPendingSignOuts,
    addPendingSignOut: async (token) =>
      writeValue(PENDING_SIGN_OUTS_KEY, [...(await readPendingSignOuts()), token]),
    removePendingSignOut: async (token) =>
      writeValue(
        PENDING_SIGN_OUTS_KEY,
        (await readPendingSignOuts()).filter((pendingToken) => pendingToken !== token),
      ),
  };
}
