const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { getTransformOptions } = require('./metro.transform');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = getTransformOptions;

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
