const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const config = getDefaultConfig(__dirname);
const IGNORED_DIRECTORIES = ['server', '.local'].map(
  (name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
);
config.resolver.blockList = [...config.resolver.blockList, ...IGNORED_DIRECTORIES];
// Metro's default ES module transform makes 0.2 MB less bytecode than Expo's experimental one.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
