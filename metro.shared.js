const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const resolveFromCwd = (file) => path.relative(process.cwd(), path.join(__dirname, file));

/** Metro configuration of both Expo projects: the release entry and `dev/`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('wasm');
  return withUniwindConfig(config, {
    cssEntryFile: resolveFromCwd('src/global.css'),
    dtsFile: resolveFromCwd('src/uniwind-types.d.ts'),
  });
};
