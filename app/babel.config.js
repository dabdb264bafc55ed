module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  // A browser runs worklets as plain functions, and needs no second copy of their source.
  const forWeb = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [['react-native-worklets/plugin', isWeb ? forWeb : {}]],
  };
};
