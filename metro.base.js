const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The configuration that both project roots, this directory and dev/, share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [/[\\/]server[\\/]\.(venv|dev-state|\w+_cache)[\\/].*/].concat(
    config.resolver.blockList,
  );
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  });
};
