// `npm run dev`: the server, the shop simulator and Expo.
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import qrCode from 'qrcode';
import { generateSecret, startBackend } from '../harness/backend.mjs';
import { dropDatabase, ensureDatabase, getConfiguredDatabaseName } from '../harness/database.mjs';
import { readJsonFile, writeJsonFile } from '../harness/jsonFile.mjs';
import { findLanHost, LOOPBACK_HOST } from '../harness/network.mjs';
import { runExpo } from '../harness/preview.mjs';
import { runScript } from '../harness/script.mjs';
import { buildServer } from '../harness/server.mjs';
import { LOCAL_DIRECTORY, SetupError } from '../harness/settings.mjs';
import { provisionShop } from '../simulator/provisioning.mjs';
import { CHAIN_PROFILES, UNLINKED_PROFILE } from '../simulator/shops/index.mjs';
import { SimulatedShop } from '../simulator/simulatedShop.mjs';
import { describeCommands, describePairingCode, readCommands } from './commands.mjs';
import { DEMO_MANAGER, DEMO_OWNER, setUpDemoAccounts } from './demoAccounts.mjs';

const DEFAULT_DATABASE_NAME = 'quanlive_dev';
const OPTIONS = { reset: { type: 'boolean' }, localhost: { type: 'boolean' } };

function getDatabaseName() {
  const configuredName = getConfiguredDatabaseName();
  return ['', 'postgres'].includes(configuredName) ? DEFAULT_DATABASE_NAME : configuredName;
}

async function removeData(databaseName, stateDirectory) {
  if (databaseName !== DEFAULT_DATABASE_NAME) {
    throw new SetupError(
      `--reset drops only ${DEFAULT_DATABASE_NAME}, and DATABASE_URL names ${databaseName}. Drop that database yourself.`,
    );
  }
  await dropDatabase(databaseName);
  await rm(stateDirectory, { recursive: true, force: true });
}

async function getRequiredPort(variableName, defaultPort) {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new SetupError(`${variableName} is invalid: expected a port from 1024 to 65535.`);
  }
  if ((await getPort({ port })) !== port) {
    throw new SetupError(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} in .env.`,
    );
  }
  return port;
}

function printMail({ recipient, subject, link, code }) {
  console.log(`[mail] to ${recipient}: ${subject}\n       ${link ?? code ?? ''}`.trimEnd());
}

async function createShop(backend, stateDirectory, profile) {
  const statePath = path.join(stateDirectory, `${profile.key}.json`);
  const installation = await provisionShop({
    commandLine: backend.commandLine,
    profile,
    savedInstallation: readJsonFile(statePath),
  });
  const shop = new SimulatedShop({
    profile,
    serverUrl: backend.url,
    installation,
    saveInstallation: (value) => writeJsonFile(statePath, value),
  });
  shop.agent.on('failure', (error) => console.warn(`[${profile.key}] ${error.message}`));
  shop.agent.on('rejection', ({ message }) =>
    console.warn(`[${profile.key}] rejected: ${message}`),
  );
  return shop;
}

async function printInstructions({ expoPort, publicHost, apiUrl, shops, changedAccounts }) {
  const phoneUrl = `exp://${publicHost}:${expoPort}`;
  const describeLogin = (account) =>
    changedAccounts.includes(account)
      ? `${account.email} / the password that you set`
      : `${account.email} / ${account.password}`;
  console.log(`
${await qrCode.toString(phoneUrl, { type: 'terminal', small: true })}
QuanLive is running. Ctrl-C stops it. The app's first load takes a minute to bundle.

  Browser preview   http://localhost:${expoPort}
  Phone (Expo Go)   ${phoneUrl}, or scan the QR code
  API               ${apiUrl}
  Owner             ${describeLogin(DEMO_OWNER)}
  Manager           ${describeLogin(DEMO_MANAGER)}
  Pairing code      ${await describePairingCode(shops.at(-1))}

${describeCommands(shops)}
`);
}

await runScript(async (addCleanup) => {
  const { values: flags } = parseArgs({ options: OPTIONS });
  const apiPort = await getRequiredPort('API_PORT', 8080);
  const expoPort = await getRequiredPort('EXPO_PORT', 8081);
  const pushRelayPort = await getRequiredPort('PUSH_RELAY_PORT', 8088);
  const publicHost = flags.localhost ? LOOPBACK_HOST : process.env.LAN_HOST || findLanHost();
  const apiUrl = `http://${publicHost}:${apiPort}`;

  const databaseName = getDatabaseName();
  const stateDirectory = path.join(LOCAL_DIRECTORY, 'dev', databaseName);
  if (flags.reset) await removeData(databaseName, stateDirectory);
  await ensureDatabase(databaseName);

  console.log('Building the server. The first build takes several minutes.');
  const binaryPath = await buildServer();

  const secretPath = path.join(stateDirectory, 'jwtSecret.json');
  const jwtSecret = readJsonFile(secretPath) ?? generateSecret();
  writeJsonFile(secretPath, jwtSecret);
  const previewHosts = ['localhost', LOOPBACK_HOST, publicHost];
  const backend = await startBackend({
    binaryPath,
    databaseName,
    uploadDirectory: path.join(stateDirectory, 'uploads'),
    host: flags.localhost ? LOOPBACK_HOST : '0.0.0.0',
    port: apiPort,
    pushRelayPort,
    environment: {
      JWT_SECRET: jwtSecret,
      PUBLIC_URL: apiUrl,
      CORS_ALLOWED_ORIGINS: previewHosts.map((host) => `http://${host}:${expoPort}`).join(),
    },
    onMail: printMail,
    onNotification: ({ title, message }) => console.log(`[push] ${title}: ${message}`),
  });
  addCleanup(backend.stop);

  const expo = runExpo(
    'dev',
    ['start', `--port=${expoPort}`, ...(flags.localhost ? ['--localhost'] : [])],
    {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_PUSH_RELAY_URL: `ws://${publicHost}:${pushRelayPort}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
    },
    { reject: false },
  );
  addCleanup(async () => {
    expo.kill();
    await expo;
  });

  console.log(
    `Syncing the demo shops into ${databaseName}. The first start takes a minute or two.`,
  );
  const shops = await Promise.all(
    [...CHAIN_PROFILES, UNLINKED_PROFILE].map(async (profile) => {
      const shop = await createShop(backend, stateDirectory, profile);
      addCleanup(() => shop.stop());
      await shop.start();
      console.log(`  ${profile.name} is up to date.`);
      return shop;
    }),
  );
  const changedAccounts = await setUpDemoAccounts(backend, shops.slice(0, -1));

  await printInstructions({ expoPort, publicHost, apiUrl, shops, changedAccounts });
  readCommands(shops);
  const { command } = await Promise.race([backend.server.exited, expo]);
  throw new SetupError(`"${command}" exited.`);
});
