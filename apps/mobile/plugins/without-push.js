const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications asks iOS for the push capability. Ours are all local, and a free Apple
 * developer account cannot sign an app that has it. Listed first, so that it runs last.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
