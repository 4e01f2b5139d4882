import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Returns null when the file does not exist. */
export function readJsonFile(filePath) {
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : null;
}

/** Replaces the file atomically, so that an interrupted write leaves the previous content. */
export function writeJsonFile(filePath, value) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(`${filePath}.tmp`, JSON.stringify(value), { mode: 0o600 });
  renameSync(`${filePath}.tmp`, filePath);
}
