// Metro transforms every module again for each platform, although the only difference is that it
// inlines `Platform.OS` and `Platform.select`. This wrapper transforms the other modules once.
// It is wrong for a Babel plugin that reads the platform, and `babel.config.js` has none.

const path = require('node:path');

const { FileStore, stableHash } = require('metro-cache');
const defaultTransformer = require('metro-transform-worker');

// `release-bundles.spec.ts` empties this directory first, so a key need not cover the configuration.
const sharedCache = new FileStore({ root: path.join(__dirname, '../dist/bundles/transforms') });

async function transform(config, projectRoot, filename, source, options) {
  const runDefaultTransform = () =>
    defaultTransformer.transform(config, projectRoot, filename, source, options);
  if (options.type === 'asset' || source.includes('Platform')) {
    return runDefaultTransform();
  }

  const key = stableHash([filename, source.toString(), { ...options, platform: null }]);
  let result = await sharedCache.get(key);
  if (!result) {
    result = await runDefaultTransform();
    await sharedCache.set(key, result);
  }
  return result;
}

module.exports = { getCacheKey: defaultTransformer.getCacheKey, transform };
