const { mergeConfig } = require('@react-native/metro-config');

// A debug build asks Metro for `index`, which this project root resolves to `dev/phone/index.js`.
module.exports = mergeConfig(require('../../mobile/metro.config'), {
  projectRoot: __dirname,
  // A lazy bundle's URL cannot name a module outside the project root, so serve one whole bundle.
  server: { rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false') },
});
