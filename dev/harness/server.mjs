import path from 'node:path';
import { execa } from 'execa';
import pWaitFor from 'p-wait-for';
import { LOOPBACK_HOST } from './network.mjs';
import { REPOSITORY_DIRECTORY, SetupError } from './settings.mjs';

const START_TIMEOUT_MS = 60_000;

export const MANIFEST_PATH = path.join(REPOSITORY_DIRECTORY, 'server/Cargo.toml');

/** Builds the server, showing Cargo's progress, and returns the binary's path. */
export async function buildServer({ profile = 'dev' } = {}) {
  if (process.env.SERVER_BINARY) return path.resolve(process.env.SERVER_BINARY);

  const options = ['--locked', `--profile=${profile}`, '--message-format=json-render-diagnostics'];
  const build = await execa('cargo', ['build', '--manifest-path', MANIFEST_PATH, ...options], {
    stderr: 'inherit',
    lines: true,
    reject: false,
  });
  if (build.code === 'ENOENT') {
    throw new SetupError('cargo is not on PATH. Install Rust from https://rustup.rs.');
  }
  if (build.failed) throw new SetupError(`cargo build failed with exit code ${build.exitCode}.`);
  return build.stdout.map((line) => JSON.parse(line)).findLast((message) => message.executable)
    .executable;
}

/** The operator's commands. */
export function createCommandLine(binaryPath, databaseUrl) {
  async function runCommand(...commandArguments) {
    const env = { DATABASE_URL: databaseUrl };
    const { stdout } = await execa(binaryPath, commandArguments, { env });
    return stdout ? JSON.parse(stdout) : null;
  }

  return {
    applyMigrations: () => runCommand('migrate'),
    /** Returns `{shopId, agentKey}`. */
    createShop: ({ name, timezone = 'Asia/Ho_Chi_Minh', reportingEnabled = true }) => {
      const flags = reportingEnabled ? ['--reporting'] : [];
      return runCommand('shop', 'create', `--name=${name}`, `--timezone=${timezone}`, ...flags);
    },
    listShops: () => runCommand('shop', 'list'),
    rotateKey: (shopId) => runCommand('shop', 'rotate-key', shopId),
  };
}

/** Runs `serve` with `environment` and resolves when `/health` answers on `port`. */
export async function startServer({ binaryPath, port, environment }) {
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const subprocess = execa(binaryPath, ['serve'], {
    env: environment,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });

  await pWaitFor(
    async () => {
      if (subprocess.exitCode !== null || subprocess.pid === undefined) {
        throw new SetupError(`The server did not start: ${(await subprocess).shortMessage}`);
      }
      const response = await fetch(`${url}/health`).catch(() => null);
      return response?.ok === true;
    },
    { interval: 50, timeout: START_TIMEOUT_MS },
  );

  return {
    url,
    pid: subprocess.pid,
    exited: subprocess.then((result) => result),
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}
