import { checkPostgres } from './database.mjs';
import { exportPreview, findChromium } from './preview.mjs';
import { buildServer } from './server.mjs';

/** Builds once for all workers, which inherit the environment. */
export default async function buildServerAndPreview({ metadata }) {
  findChromium();
  await checkPostgres();
  process.env.SERVER_BINARY = await buildServer();
  process.env.PREVIEW_DIRECTORY = await exportPreview(metadata.name);
}
