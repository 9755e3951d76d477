import assert from "node:assert/strict";
import {
  generateNativeProjects,
  type NativeProjects,
} from "@/scripts/generateNativeProjects";

/** Every optional setting, so that every plugin runs. */
const SETTINGS = {
  GOOGLE_MAPS_ANDROID_API_KEY: "android-maps-key",
  GOOGLE_MAPS_IOS_API_KEY: "ios-maps-key",
  SENTRY_AUTH_TOKEN: "sentry-token",
  SENTRY_ORG: "sentry-org",
  SENTRY_PROJECT: "sentry-project",
};

// docs/phone-build.md gives the reason for each entry.
const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_BACKGROUND_LOCATION",
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "BLUETOOTH",
  "BLUETOOTH_ADMIN",
  "BLUETOOTH_CONNECT",
  "BLUETOOTH_SCAN",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
].map((name) => `android.permission.${name}`);

const EXPECTED_USAGE_KEYS = [
  "NSBluetoothAlwaysUsageDescription",
  "NSFaceIDUsageDescription",
  "NSLocationAlwaysAndWhenInUseUsageDescription",
  "NSLocationWhenInUseUsageDescription",
];
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEV_CLIENT_USAGE_KEY = "NSLocalNetworkUsageDescription";
const EXPECTED_BACKGROUND_MODES = ["bluetooth-central", "location"];

function getPermissionName(element: string): string | undefined {
  return element.match(/android:name="([^"]+)"/)?.[1];
}

function listMergedPermissions(manifestXmls: string[]) {
  const elements = manifestXmls.join("").match(/<uses-permission[^>]*>/g) ?? [];
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getPermissionName);
  return elements
    .map(getPermissionName)
    .filter((name) => !removedNames.includes(name));
}

function checkAndroidProject({
  appManifestXml,
  libraryManifestXmls,
}: NativeProjects): void {
  assert.deepEqual(
    new Set(listMergedPermissions([appManifestXml, ...libraryManifestXmls])),
    new Set(EXPECTED_ANDROID_PERMISSIONS),
  );
  assert.match(appManifestXml, /BLUETOOTH_SCAN"[^>]*"neverForLocation"/);
  assert.doesNotMatch(appManifestXml, /_LOCATION"[^>]*maxSdkVersion/);
  assert.match(
    appManifestXml,
    /hardware\.bluetooth_le" android:required="true"/,
  );
  assert.match(
    appManifestXml,
    /fullBackupContent="@xml\/secure_store_backup_rules"/,
  );
  assert.match(
    appManifestXml,
    /dataExtractionRules="@xml\/secure_store_data_extraction_rules"/,
  );
  assert.match(
    appManifestXml,
    new RegExp(SETTINGS.GOOGLE_MAPS_ANDROID_API_KEY),
  );
}

function checkIosProject({ infoPlist, entitlements }: NativeProjects): void {
  const usageKeys = Object.keys(infoPlist).filter((key) =>
    key.endsWith("UsageDescription"),
  );
  assert.deepEqual(
    new Set(usageKeys),
    new Set([...EXPECTED_USAGE_KEYS, DEV_CLIENT_USAGE_KEY]),
  );
  for (const key of EXPECTED_USAGE_KEYS) {
    assert.match(
      String(infoPlist[key]),
      /^Fobless uses /,
      `${key} has a library's default text`,
    );
  }
  assert.deepEqual(
    new Set(infoPlist.UIBackgroundModes),
    new Set(EXPECTED_BACKGROUND_MODES),
  );
  assert.deepEqual(Object.keys(entitlements), []);
  assert.equal(infoPlist.GMSApiKey, SETTINGS.GOOGLE_MAPS_IOS_API_KEY);
}

async function checkNativeProjects(): Promise<void> {
  const projects = await generateNativeProjects(SETTINGS);
  checkAndroidProject(projects);
  checkIosProject(projects);
  console.log(
    "The Android and iOS projects declare exactly the expected capabilities.",
  );
}

void checkNativeProjects();
