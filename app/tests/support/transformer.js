const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const babelJest = require('babel-jest');

const INPUTS = [__filename, '../../babel.config.js', '../../../package-lock.json'].map((file) =>
  require.resolve(file),
);

exports.createTransformer = ({ platform }) => ({
  ...babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', platform },
  }),
  // Babel's own key covers the worklets plugin's options, which the plugin changes as it runs.
  getCacheKey: createCacheKeyFunction(INPUTS, [platform]),
});
