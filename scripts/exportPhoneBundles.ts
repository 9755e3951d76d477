import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { runExpo } from "@/scripts/runExpo";
import { runInTemporaryDirectory } from "@/scripts/runInTemporaryDirectory";

export const MAX_BUNDLE_BYTES = 7_500_000;

const PLATFORMS = ["android", "ios"] as const;
/** The Hermes compiler has no build for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(
  process.platform === "linux" && process.arch.startsWith("arm")
);

export interface PhoneBundle {
  platform: (typeof PLATFORMS)[number];
  format: "Hermes bytecode" | "JavaScript";
  sizeBytes: number;
  /** The bundled modules in import order, relative to the project directory. */
  sourcePaths: string[];
}

async function measureBundle(
  outputDirectory: string,
  platform: PhoneBundle["platform"],
): Promise<PhoneBundle> {
  const metadata = JSON.parse(
    await readFile(path.join(outputDirectory, "metadata.json"), "utf8"),
  );
  const bundlePath = path.join(
    outputDirectory,
    metadata.fileMetadata[platform].bundle,
  );
  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(`${bundlePath}.map`, "utf8"),
  );
  return {
    platform,
    format: CAN_COMPILE_BYTECODE ? "Hermes bytecode" : "JavaScript",
    sizeBytes: (await stat(bundlePath)).size,
    sourcePaths: sourceMap.sources.map((source) => source.replace(/^\//, "")),
  };
}

/** Exports both release bundles, with their debug information in source maps as in a store build. */
export function exportPhoneBundles(): Promise<PhoneBundle[]> {
  return runInTemporaryDirectory((outputDirectory) => {
    runExpo("cli", [
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      ...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"]),
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ]);
    return Promise.all(
      PLATFORMS.map((platform) => measureBundle(outputDirectory, platform)),
    );
  });
}
