import { readFile } from 'node:fs/promises';

/** Shares the open report, which the preview downloads, and returns the file's content. */
export async function downloadCsv(app) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.getButton('Share as CSV').click(),
  ]);
  return readFile(await download.path(), 'utf8');
}
