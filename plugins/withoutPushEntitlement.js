const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, so the push entitlement that expo-notifications adds is not needed. List this
 * plugin before that one: mods run in reverse order.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
