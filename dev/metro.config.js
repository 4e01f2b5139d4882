const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const releaseConfig = require('../metro.config');
const appConfig = require('./app.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = releaseConfig.resolver.blockList;
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
// The web build inlines the app config, so its cached modules depend on these settings.
config.cacheVersion = JSON.stringify(appConfig.extra);

module.exports = config;
