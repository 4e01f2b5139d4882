import { Agent } from '../simulator/agent.mjs';
import { HOUR_MS } from '../simulator/time.mjs';
import { linkShop } from './apiClient.mjs';
import { buildShopChange } from './changes.mjs';
import { runQuery } from './database.mjs';

/**
 * A fixed-offset timezone in which it is now between 19:00 and 20:00. No shift day and no calendar
 * day ends during a run there, at whatever time it starts.
 */
function findEveningTimezone() {
  const hoursAhead = ((19 - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc/GMT name is inverted.
  return { hoursAhead, name: `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}` };
}

export const EVENING_TIMEZONE = findEveningTimezone();

/** The shift day of a test shop, `daysAgo` days before the current one, as YYYY-MM-DD. */
export function getShiftDay(daysAgo = 0) {
  const offsetHours = EVENING_TIMEZONE.hoursAhead - 4 - daysAgo * 24;
  return new Date(Date.now() + offsetHours * HOUR_MS).toISOString().slice(0, 10);
}

/**
 * Creates a shop with an agent whose loop is not running, and links it when `owner` is given.
 * `sendChanges` throws when the server rejects a change. With `hasSynced: false` nothing is sent.
 */
export async function createTestShop(
  backend,
  { name = 'Mộc Coffee', reportingEnabled, owner, hasSynced = true, agentOptions } = {},
) {
  const timezone = EVENING_TIMEZONE.name;
  const credentials = await backend.commandLine.createShop({ name, timezone, reportingEnabled });
  const agent = new Agent({ serverUrl: backend.url, ...credentials, ...agentOptions });

  async function sendChanges(changes) {
    const messages = [];
    const collectMessage = ({ message }) => messages.push(message);
    agent.on('rejection', collectMessage);
    await agent.sendChanges(changes).finally(() => agent.off('rejection', collectMessage));
    if (messages.length > 0) throw new Error(`The server rejected changes: ${messages.join('; ')}`);
  }

  if (hasSynced) await sendChanges([buildShopChange({ name, timezone })]);
  if (owner) await linkShop(owner, agent);
  const id = credentials.shopId;
  return { id, name, agent, agentKey: credentials.agentKey, path: `/v1/shops/${id}`, sendChanges };
}

// The server has no way to set its clock, so these functions move stored times back instead.

export async function agePairingCode({ databaseName }, shop, minutes) {
  await runQuery(
    databaseName,
    'UPDATE pairing_code SET expires_at = expires_at - make_interval(mins => $2) WHERE shop_id = $1',
    [shop.id, minutes],
  );
}

export async function ageLastSync({ databaseName }, shop, seconds) {
  await runQuery(
    databaseName,
    'UPDATE shop SET last_sync_at = last_sync_at - make_interval(secs => $2) WHERE id = $1',
    [shop.id, seconds],
  );
}

/** A server reports no shop as stopped until it has itself been running for 10 minutes. */
export async function ageServerStart({ databaseName }, minutes) {
  await runQuery(
    databaseName,
    `INSERT INTO service_uptime (started_at, checked_at)
     VALUES (now() - make_interval(mins => $1), now())
     ON CONFLICT (id) DO UPDATE SET started_at = excluded.started_at`,
    [minutes],
  );
}
