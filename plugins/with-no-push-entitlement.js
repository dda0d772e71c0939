const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds; local notifications do not need it.
 * Mods run in reverse order, so app.json must list this plugin before expo-notifications.
 */
module.exports = function withNoPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
