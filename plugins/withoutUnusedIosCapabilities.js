const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/** expo-notifications adds the push entitlement, but every notification is local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults["aps-environment"];
    return plistConfig;
  });
}

/** expo-task-manager adds the `fetch` mode, which location tasks do not use. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter(
      (mode) => mode !== "fetch",
    );
    return plistConfig;
  });
}

/**
 * List this plugin before the libraries' plugins: mods run in reverse order.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutUnusedIosCapabilities(config) {
  return withoutBackgroundFetch(withoutPushEntitlement(config));
};
