const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** jschardet exports no `react-native` build, and its default one imports node:zlib. */
function resolveRequest(context, moduleName, platform) {
  const conditions =
    moduleName === 'jschardet' ? {unstable_conditionNames: ['browser']} : {};
  return context.resolveRequest(
    {...context, ...conditions},
    moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
});
