const createExpoConfig = require('./expoConfig');

module.exports = () => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release build, got "${apiUrl}"`);
  }
  return createExpoConfig();
};
