import http from 'node:http';
import path from 'node:path';
import { execa } from 'execa';
import serveStaticFiles from 'serve-handler';
import which from 'which';
import { LOOPBACK_HOST, startListening } from './network.mjs';
import { LOCAL_DIRECTORY, REPOSITORY_DIRECTORY, SetupError } from './settings.mjs';

// An export contains fixed addresses. Chromium maps these names to the ports of one run.
export const API_HOST = 'api.localhost';
const PUSH_RELAY_HOST = 'push.localhost';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Exports the dev entry for the browser and returns the output directory. */
export async function exportPreview(name) {
  if (process.env.PREVIEW_DIRECTORY) return path.resolve(process.env.PREVIEW_DIRECTORY);

  const outputDirectory = path.join(LOCAL_DIRECTORY, name, 'preview');
  await runExpo('dev', ['export', '--platform=web', `--output-dir=${outputDirectory}`], {
    EXPO_PUBLIC_API_URL: `http://${API_HOST}`,
    EXPO_PUBLIC_PUSH_RELAY_URL: `ws://${PUSH_RELAY_HOST}`,
    EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
  });
  return outputDirectory;
}

/** `projectDirectory` is "dev" for the dev entry and "." for the release. */
export function runExpo(projectDirectory, expoArguments, environment, options) {
  return execa('expo', expoArguments, {
    cwd: path.join(REPOSITORY_DIRECTORY, projectDirectory),
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    ...options,
  });
}

export async function servePreview(directory) {
  const options = { public: directory, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = http.createServer((request, response) =>
    serveStaticFiles(request, response, options),
  );
  return {
    url: `http://${LOOPBACK_HOST}:${await startListening(server)}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export function findChromium() {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      `Found no executable named ${commands.join(', ')}. Install Chromium, or set CHROMIUM_PATH in .env.`,
    );
  }
  return executablePath;
}

/** Playwright's launch options for a Chromium that resolves only the hosts of the preview. */
export function getLaunchOptions({ apiPort, pushRelayPort }) {
  const rules = [
    `MAP ${API_HOST} ${LOOPBACK_HOST}:${apiPort}`,
    `MAP ${PUSH_RELAY_HOST} ${LOOPBACK_HOST}:${pushRelayPort}`,
    'MAP * ~NOTFOUND',
    `EXCLUDE ${LOOPBACK_HOST}`,
  ];
  return { executablePath: findChromium(), args: [`--host-resolver-rules=${rules.join(',')}`] };
}
