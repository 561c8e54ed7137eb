const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const resolveFromCwd = (file) => path.relative(process.cwd(), path.join(__dirname, file));

/** Metro configuration of both Expo projects: the release entry and `dev/`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('wasm');
  // Babel's import transform, React Native's default. Expo's adds a getter for each exported
  // constant and interop helpers to each module, which cost 0.2 MB of bytecode.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return withUniwindConfig(config, {
    cssEntryFile: resolveFromCwd('src/global.css'),
    dtsFile: resolveFromCwd('src/uniwind-types.d.ts'),
  });
};
