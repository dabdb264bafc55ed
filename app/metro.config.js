const { getDefaultConfig } = require('expo/metro-config');

const { withBackend } = require('./devBackend');

const config = getDefaultConfig(__dirname);

config.server.enhanceMiddleware = withBackend;

config.resolver.assetExts.push('pmtiles');

config.resolver.resolveRequest = (context, name, platform) => {
  // The carousel's browser build carries its worklets' native copies; its source does not.
  const conditions =
    name === 'react-native-reanimated-carousel'
      ? { unstable_conditionNames: ['react-native'] }
      : {};
  return context.resolveRequest({ ...context, ...conditions }, name, platform);
};

config.transformer.babelTransformerPath = require.resolve('./metroTransformer');

// A module runs when it is first used, so the first frame pays only for what it draws.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
