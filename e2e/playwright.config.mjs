import { createPlaywrightConfig } from '../dev/harness/playwrightConfig.mjs';

// One worker, so that a deadline such as "within 1 s" does not compete with another browser.
export default { ...createPlaywrightConfig('e2e'), workers: 1 };
