const { withAndroidManifest } = require("expo/config-plugins");

/**
 * With `neverForLocation`, react-native-ble-plx declares the location permissions
 * again with maxSdkVersion 30, and Google Play rejects the conflicting duplicates.
 * List this plugin before that one: mods run in reverse order.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withUncappedLocationPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    for (const permission of manifest["uses-permission-sdk-23"] ?? []) {
      delete permission.$["android:maxSdkVersion"];
    }
    return manifestConfig;
  });
};
