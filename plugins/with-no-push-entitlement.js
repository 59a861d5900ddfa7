const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes `aps-environment`, which expo-notifications adds although the app only schedules local
 * notifications. Mods run in reverse order, so this plugin must be first in the list.
 */
module.exports = function withNoPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
