const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const buildVariables = require('./buildVariables');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The other workspaces, and most packages, live above this folder.
  watchFolders: [path.dirname(__dirname)],
  // Without this a cached module would keep the settings of an earlier build.
  cacheVersion: JSON.stringify(buildVariables.map(name => process.env[name])),
});
