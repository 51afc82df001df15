const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const { minifierConfig } = defaultConfig.transformer;

module.exports = mergeConfig(defaultConfig, {
  // `core/` and the hoisted `node_modules` are outside this package.
  watchFolders: [path.resolve(__dirname, '..')],
  transformer: {
    // Hermes reads UTF-8, where a Hangul syllable takes three bytes instead of six escaped.
    minifierConfig: { ...minifierConfig, output: { ...minifierConfig.output, ascii_only: false } },
  },
});
