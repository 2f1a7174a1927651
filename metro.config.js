/* eslint-env node */
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const tsx = require('tsx/cjs/api');

const {newYork} = tsx.require('./src/configs/city.ts', __filename);
const {assertPackIsCurrent} = tsx.require(
  './tools/pack/packFolder.ts',
  __filename,
);

// Large, and rewritten by other tools while Metro watches.
const BUILD_FOLDERS = ['android', 'ios', 'vendor', 'dist', 'test-results'];

function everythingIn(folder) {
  const prefix = path.join(__dirname, folder, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

// Redirects nothing. The CLI, Xcode and Gradle all bundle through here.
function resolveRequest(context, moduleName, platform) {
  if (moduleName === `./packs/${newYork.id}`) {
    assertPackIsCurrent(newYork);
  }
  return context.resolveRequest(context, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: BUILD_FOLDERS.map(everythingIn), resolveRequest},
});
