const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always claims push, which local reminders do not need and signing would. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
