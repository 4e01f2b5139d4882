import { randomBytes } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import once from 'lodash/once.js';
import { dropDatabase, ensureDatabase, getDatabaseUrl, getPostgresAddress } from './database.mjs';
import { startMailCatcher } from './mailCatcher.mjs';
import { findFreePort, LOOPBACK_HOST, startProxy } from './network.mjs';
import { startPushRelay } from './pushRelay.mjs';
import { createCommandLine, startServer } from './server.mjs';
import { LOCAL_DIRECTORY } from './settings.mjs';

export function generateSecret() {
  return randomBytes(32).toString('hex');
}

/**
 * Migrates the database and starts the server with a mail catcher and a push relay.
 * `environment` adds to the server's settings or overrides them.
 */
export async function startBackend({
  binaryPath,
  databaseName,
  uploadDirectory,
  host = LOOPBACK_HOST,
  port,
  pushRelayPort,
  environment,
  onMail,
  onNotification,
}) {
  const databaseUrl = getDatabaseUrl(databaseName);
  const commandLine = createCommandLine(binaryPath, databaseUrl);
  await commandLine.applyMigrations();
  await mkdir(uploadDirectory, { recursive: true });

  const mailCatcher = await startMailCatcher({ onMail });
  const pushRelay = await startPushRelay({ host, port: pushRelayPort, onNotification });
  const serverPort = port ?? (await findFreePort());
  const server = await startServer({
    binaryPath,
    port: serverPort,
    environment: {
      DATABASE_URL: databaseUrl,
      JWT_SECRET: generateSecret(),
      BIND_ADDRESS: `${host}:${serverPort}`,
      PUBLIC_URL: `http://${LOOPBACK_HOST}:${serverPort}`,
      SMTP_URL: mailCatcher.url,
      MAIL_FROM: 'QuanLive <no-reply@example.com>',
      UPLOAD_DIRECTORY: uploadDirectory,
      PUSH_RELAY_URL: pushRelay.url,
      RUST_LOG: process.env.RUST_LOG ?? 'warn',
      ...environment,
    },
  });

  return {
    url: server.url,
    port: serverPort,
    server,
    databaseName,
    commandLine,
    mailCatcher,
    pushRelay,
    async stop() {
      await server.stop();
      pushRelay.stop();
      await mailCatcher.stop();
    },
  };
}

/**
 * A backend on loopback with a new database, which `stop` drops. With `hasDatabaseProxy`, the
 * server reaches PostgreSQL through `databaseProxy`.
 */
export async function startTemporaryBackend({ hasDatabaseProxy, environment, ...options }) {
  const databaseName = `quanlive_temporary_${randomBytes(4).toString('hex')}`;
  const uploadDirectory = path.join(LOCAL_DIRECTORY, databaseName);
  await ensureDatabase(databaseName);

  const databaseUrl = new URL(getDatabaseUrl(databaseName));
  const databaseProxy = hasDatabaseProxy ? await startProxy(getPostgresAddress()) : null;
  if (databaseProxy) databaseUrl.host = `${LOOPBACK_HOST}:${databaseProxy.port}`;

  async function removeData() {
    databaseProxy?.stop();
    await dropDatabase(databaseName);
    await rm(uploadDirectory, { recursive: true, force: true });
  }

  try {
    const backend = await startBackend({
      ...options,
      databaseName,
      uploadDirectory,
      environment: {
        DATABASE_URL: databaseUrl.href,
        TRUSTED_PROXIES: LOOPBACK_HOST,
        ...environment,
      },
    });
    return { ...backend, databaseProxy, stop: once(() => backend.stop().then(removeData)) };
  } catch (error) {
    await removeData();
    throw error;
  }
}
