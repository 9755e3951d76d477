import { existsSync } from "node:fs";
import { cp, readFile, symlink } from "node:fs/promises";
import path from "node:path";
import {
  compileModsAsync,
  type InfoPlist,
  withEntitlementsPlist,
  withInfoPlist,
} from "expo/config-plugins";
import { PROJECT_DIRECTORY, runExpo } from "@/scripts/runExpo";
import { runInTemporaryDirectory } from "@/scripts/runInTemporaryDirectory";

const PREBUILD_INPUTS = [
  "app.config.ts",
  "app.json",
  "assets",
  "package.json",
  "plugins",
];

/** react-native-ble-plx has both. Gradle uses the first, which declares no permission. */
const MANIFEST_FILE_NAMES = ["AndroidManifestNew.xml", "AndroidManifest.xml"];

export interface NativeProjects {
  appManifestXml: string;
  /** Gradle merges these into the app's manifest. Manifests of Maven artefacts are not included. */
  libraryManifestXmls: string[];
  infoPlist: InfoPlist;
  entitlements: Record<string, unknown>;
}

interface ExpoModuleList {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModuleList {
  dependencies: Record<
    string,
    { platforms: { android: { sourceDir: string } } }
  >;
}

function findManifestPath(libraryDirectory: string): string | undefined {
  return MANIFEST_FILE_NAMES.map((fileName) =>
    path.join(libraryDirectory, "src/main", fileName),
  ).find((manifestPath) => existsSync(manifestPath));
}

function listLibraryManifestPaths(): string[] {
  const runAutolinking = (command: string) =>
    JSON.parse(
      runExpo("autolinking", [command, "--platform", "android", "--json"]),
    );
  const { modules }: ExpoModuleList = runAutolinking("resolve");
  const { dependencies }: ReactNativeModuleList = runAutolinking(
    "react-native-config",
  );
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].flatMap(({ sourceDir }) => findManifestPath(sourceDir) ?? []);
}

/** Uses Expo's own readers: with only these identity mods, introspection returns the files' contents. */
async function readIosPlists(projectRoot: string) {
  let config = { name: "Fobless", slug: "fobless" };
  config = withInfoPlist(config, (plistConfig) => plistConfig);
  config = withEntitlementsPlist(config, (plistConfig) => plistConfig);
  const { ios } = await compileModsAsync(config, {
    projectRoot,
    platforms: ["ios"],
    introspect: true,
  });
  return {
    infoPlist: ios?.infoPlist ?? {},
    entitlements: ios?.entitlements ?? {},
  };
}

/** Runs `expo prebuild` on a temporary copy, with `settings` in the environment, and reads its output. */
export function generateNativeProjects(
  settings: Record<string, string>,
): Promise<NativeProjects> {
  return runInTemporaryDirectory(async (directory) => {
    for (const input of PREBUILD_INPUTS) {
      await cp(
        path.join(PROJECT_DIRECTORY, input),
        path.join(directory, input),
        { recursive: true },
      );
    }
    await symlink(
      path.join(PROJECT_DIRECTORY, "node_modules"),
      path.join(directory, "node_modules"),
      "junction",
    );
    runExpo("cli", ["prebuild", directory, "--no-install"], settings);

    return {
      appManifestXml: await readFile(
        path.join(directory, "android/app/src/main/AndroidManifest.xml"),
        "utf8",
      ),
      libraryManifestXmls: await Promise.all(
        listLibraryManifestPaths().map((manifestPath) =>
          readFile(manifestPath, "utf8"),
        ),
      ),
      ...(await readIosPlists(directory)),
    };
  });
}
