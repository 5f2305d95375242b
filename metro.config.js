const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Metro would otherwise crawl and watch the server's virtual environment.
  resolver: {blockList: [defaultConfig.resolver.blockList, /[\\/]\.venv[\\/]/].flat()},
});
