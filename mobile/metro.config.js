const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const config = getSentryExpoConfig(__dirname);
config.resolver.sourceExts.push('sql');

module.exports = withNativeWind(config, {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config.js'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
