const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const config = getDefaultConfig(__dirname);
const IGNORED_DIRECTORIES = ['server', '.local'].map(
  (name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
);
config.resolver.blockList = [...config.resolver.blockList, ...IGNORED_DIRECTORIES];

module.exports = config;
