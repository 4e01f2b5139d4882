import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { LOCAL_DIRECTORY } from './settings.mjs';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The Playwright settings that the tests and the screenshots share. */
export function createPlaywrightConfig(name) {
  return {
    globalSetup: fileURLToPath(new URL('playwrightSetup.mjs', import.meta.url)),
    outputDir: path.join(LOCAL_DIRECTORY, name, 'results'),
    metadata: { name },
    reporter: 'list',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    timeout: 120_000,
    // Longer than the app's longest reconnection delay, which is 30 s.
    expect: { timeout: 35_000 },
    use: {
      viewport: PHONE_VIEWPORT,
      locale: 'en-US',
      // No shop is in this timezone, so a figure that depends on the phone's is noticed.
      timezoneId: 'Pacific/Chatham',
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
    },
  };
}
