import { DAY_MS, SHOP_TIMEZONE } from './time.mjs';

const HISTORY_DAY_COUNT = 90;

/** Returns the installation of `profile`'s shop, creating the shop if the server lacks it. */
export async function provisionShop({
  commandLine,
  profile,
  savedInstallation,
  historyDayCount = HISTORY_DAY_COUNT,
}) {
  const shops = await commandLine.listShops();
  if (shops.some(({ shopId }) => shopId === savedInstallation?.shopId)) return savedInstallation;

  const historyStartTime = Date.now() - historyDayCount * DAY_MS;
  const existingShop = shops.find(({ name }) => name === profile.name);
  if (!existingShop) {
    const credentials = await commandLine.createShop({ ...profile, timezone: SHOP_TIMEZONE });
    return { ...credentials, startTime: historyStartTime };
  }

  // The database outlived the local state. This is a reinstall: it continues from the last sync.
  const { shopId, lastSyncAt } = existingShop;
  const credentials = await commandLine.rotateKey(shopId);
  return { ...credentials, startTime: lastSyncAt ? Date.parse(lastSyncAt) : historyStartTime };
}
