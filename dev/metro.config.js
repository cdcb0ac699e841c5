const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro watches only workspace packages, so edits to the app's source would not reload.
config.watchFolders.push(
  ...['src', 'assets', 'test'].map((name) => path.join(__dirname, '..', name)),
);

module.exports = config;
