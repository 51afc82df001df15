const { mergeConfig } = require('@react-native/metro-config');

const releaseConfig = require('../metro.config');

module.exports = mergeConfig(releaseConfig, {
  transformerPath: require.resolve('./cross-platform-transformer'),
});
