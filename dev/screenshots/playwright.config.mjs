import { createPlaywrightConfig } from '../harness/playwrightConfig.mjs';

const config = createPlaywrightConfig('screenshots');

export default {
  ...config,
  testMatch: '*Scenes.mjs',
  use: { ...config.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'vi', use: { locale: 'vi-VN' } },
    { name: 'en', use: { locale: 'en-US' } },
  ],
};
