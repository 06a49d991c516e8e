const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { join } = require('node:path');
const { readBuildSettings } = require('./build-settings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../node_modules', '../core'].map(to => join(__dirname, to)),
  // Settings are compiled in, so new ones must not meet cached code.
  cacheVersion: JSON.stringify(
    ['development', 'production'].map(readBuildSettings),
  ),
});
