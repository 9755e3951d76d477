import { execFileSync } from "node:child_process";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "..");

/** Runs one of Expo's executables offline and returns its stdout. Throws on a non-zero exit code. */
export function runExpo(
  executable: "cli" | "autolinking",
  args: string[],
  settings: Record<string, string> = {},
): string {
  return execFileSync(
    process.execPath,
    [
      path.join(PROJECT_DIRECTORY, "node_modules/expo/bin", executable),
      ...args,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...settings,
      },
      encoding: "utf8",
    },
  );
}
