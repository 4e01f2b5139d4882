import pg from 'pg';
import { POSTGRES_URL, SetupError } from './settings.mjs';

const CONNECTION_TIMEOUT_MS = 5_000;
const INSUFFICIENT_PRIVILEGE = '42501';
const INVALID_CATALOG_NAME = '3D000';
const INVALID_AUTHORIZATION_CLASS = '28';

const ROLE_ADVICE = `Create a role that may create databases:

  sudo -u postgres psql -c "CREATE ROLE quanlive LOGIN CREATEDB PASSWORD 'quanlive'"

(with Homebrew or Postgres.app: psql postgres -c "…"), then put its address in .env:

  DATABASE_URL=postgres://quanlive:quanlive@127.0.0.1/postgres`;

const START_ADVICE = `Start it:

  sudo systemctl start postgresql     (Linux)
  brew services start postgresql      (macOS)

If it runs at another address, copy .env.example to .env and set DATABASE_URL.`;

function parsePostgresUrl() {
  const url = URL.parse(POSTGRES_URL);
  if (!url?.protocol.startsWith('postgres') || !url.hostname) {
    throw new SetupError(
      'DATABASE_URL is invalid: expected postgres://user:password@host:port/database, ' +
        'with special characters percent-encoded.',
    );
  }
  return url;
}

export function getPostgresAddress() {
  const url = parsePostgresUrl();
  return { host: url.hostname, port: Number(url.port || 5432) };
}

export function getConfiguredDatabaseName() {
  return decodeURIComponent(parsePostgresUrl().pathname.slice(1));
}

export function getDatabaseUrl(databaseName) {
  const url = parsePostgresUrl();
  url.pathname = databaseName;
  return url.href;
}

function explainError(error) {
  const { host, port } = getPostgresAddress();
  // Without a password in the URL, pg fails in its SASL code and gives no SQLSTATE.
  const isRefusal =
    error.code === INSUFFICIENT_PRIVILEGE ||
    error.code?.startsWith(INVALID_AUTHORIZATION_CLASS) ||
    error.message.startsWith('SASL');
  return new SetupError(
    isRefusal
      ? `PostgreSQL at ${host}:${port} refused the role in DATABASE_URL (${error.message}).\n\n${ROLE_ADVICE}`
      : `Cannot use PostgreSQL at ${host}:${port} (${error.message || error.code}).\n\n${START_ADVICE}`,
  );
}

export async function runQuery(databaseName, text, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

async function runMaintenanceQuery(text) {
  parsePostgresUrl();
  try {
    return await runQuery('postgres', text);
  } catch (error) {
    throw explainError(error);
  }
}

/** Throws a `SetupError` with advice unless PostgreSQL accepts the role in `DATABASE_URL`. */
export async function checkPostgres() {
  await runMaintenanceQuery('SELECT 1');
}

export async function ensureDatabase(databaseName) {
  parsePostgresUrl();
  try {
    await runQuery(databaseName, 'SELECT 1');
  } catch (error) {
    if (error.code !== INVALID_CATALOG_NAME) throw explainError(error);
    const name = pg.escapeIdentifier(databaseName);
    await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  }
}

export async function dropDatabase(databaseName) {
  const name = pg.escapeIdentifier(databaseName);
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
