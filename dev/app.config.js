const { expo: appConfig } = require('../app.json');

const { name, scheme, version, orientation, userInterfaceStyle, backgroundColor } = appConfig;

/** Expo Go and the browser run no native build, so they take only the run-time settings. */
module.exports = {
  name,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  slug: `${appConfig.slug}-dev`,
  plugins: appConfig.plugins.filter((plugin) => plugin[0] === 'expo-router'),
  web: { output: 'single' },
};
