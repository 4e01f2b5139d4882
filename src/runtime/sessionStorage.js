import * as v from 'valibot';

export const SESSION_KEY = 'session';
const PENDING_SIGN_OUTS_KEY = 'pendingSignOuts';

const sessionSchema = v.object({
  token: v.string(),
  account: v.looseObject(v.entriesFromList(['id', 'email', 'displayName'], v.string())),
});

/** Stores the session, and the tokens whose sign-out has not reached the server yet. */
export function createSessionStorage(tokenStorage) {
  async function readValue(key, schema) {
    // The keystore cannot decrypt a value after its keys are invalidated.
    const text = await tokenStorage.getItem(key).catch(() => null);
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
    return result.success ? result.output : null;
  }
  const writeValue = (key, value) => tokenStorage.setItem(key, JSON.stringify(value));
  const readPendingSignOuts = async () =>
    (await readValue(PENDING_SIGN_OUTS_KEY, v.array(v.string()))) ?? [];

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
