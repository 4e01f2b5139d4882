import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
/** Ignored by Git. Holds everything that the tools write. */
export const LOCAL_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.local');

const environmentFile = path.join(REPOSITORY_DIRECTORY, '.env');
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

export const POSTGRES_URL = process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1/postgres';

/** A problem of the developer's machine. Its message says what to do, so it needs no stack. */
export class SetupError extends Error {
  constructor(message) {
    super(message);
    this.stack = message;
  }
}
