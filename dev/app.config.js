const createExpoConfig = require('../expoConfig');

const config = createExpoConfig('../src/assets');

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  extra: { ...config.extra, pushRelayUrl: process.env.EXPO_PUBLIC_PUSH_RELAY_URL },
};
