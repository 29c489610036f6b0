const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications always adds it, and local notifications do not need it. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-task-manager always adds it, and expo-background-task uses only `processing`. */
function withoutFetchMode(config) {
  return withInfoPlist(config, (modConfig) => {
    const info = modConfig.modResults;
    info.UIBackgroundModes = info.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

/** List this plugin first, since mods run in reverse order. */
function withoutUnusedCapabilities(config) {
  return withoutFetchMode(withoutPushEntitlement(config));
}

module.exports = { withoutUnusedCapabilities };
