const { dependencies } = require('./package.json');

module.exports = {
  // Given the runtime's version, Babel imports its newer helpers instead of copying them to each file.
  presets: [
    ['module:@react-native/babel-preset', { enableBabelRuntime: dependencies['@babel/runtime'] }],
  ],
  // zod needs the first plugin. The worklets plugin must come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Metro compiles `import()` itself, but Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
