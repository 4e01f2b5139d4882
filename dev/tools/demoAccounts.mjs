import {
  addManager,
  DEFAULT_PASSWORD,
  linkShop,
  registerUser,
  signInUser,
} from '../harness/apiClient.mjs';

export const DEMO_OWNER = {
  displayName: 'Lan Anh',
  email: 'owner@example.com',
  password: DEFAULT_PASSWORD,
};
export const DEMO_MANAGER = {
  displayName: 'Minh Thư',
  email: 'manager@example.com',
  password: DEFAULT_PASSWORD,
};

/** Returns null when the account exists with another password. */
async function ensureUser(serverUrl, fields) {
  try {
    return await registerUser(serverUrl, fields);
  } catch (error) {
    if (error.body?.code !== 'email_taken') throw error;
  }
  return signInUser(serverUrl, fields).catch((error) => {
    if (error.body?.code !== 'invalid_credentials') throw error;
    return null;
  });
}

/**
 * Gives the demo owner `shops`, and the demo manager the first of them. Access that a developer
 * has changed since then stays as it is. Returns the accounts whose password was changed.
 */
export async function setUpDemoAccounts(backend, shops) {
  const owner = await ensureUser(backend.url, DEMO_OWNER);
  const manager = await ensureUser(backend.url, DEMO_MANAGER);

  if (owner) {
    const serverShops = await backend.commandLine.listShops();
    const unownedShops = shops.filter(({ shopId }) =>
      serverShops.some((shop) => shop.shopId === shopId && shop.ownerEmails.length === 0),
    );
    for (const shop of unownedShops) await linkShop(owner, shop.agent);
    if (manager && unownedShops.includes(shops[0])) {
      await addManager(backend, { owner, manager, shopIds: [shops[0].shopId] });
    }
  }
  return [!owner && DEMO_OWNER, !manager && DEMO_MANAGER].filter(Boolean);
}
