import assert from "node:assert/strict";
import {
  exportPhoneBundles,
  MAX_BUNDLE_BYTES,
  type PhoneBundle,
} from "@/scripts/exportPhoneBundles";

const TOOLING_PATH_PATTERN = /^(dev|test|e2e|benchmarks|scripts)\//;
/** The module that defines three's classes; its other entry points re-export it. */
const THREE_CORE_PATH_PATTERN =
  /node_modules\/three\/(build\/three\.core(\.min)?|src\/constants)\.js$/;
const CRYPTO_GLOBALS_PATH = "infrastructure/crypto/installCryptoGlobals.ts";
const CURVE_PATH = "node_modules/@noble/curves/nist.js";

function checkBundle({ platform, sizeBytes, sourcePaths }: PhoneBundle): void {
  const findPaths = (pattern: RegExp) =>
    sourcePaths.filter((sourcePath) => pattern.test(sourcePath));

  assert.ok(
    sourcePaths.includes("index.ts"),
    `${platform}: the source map does not list index.ts`,
  );
  assert.ok(
    sizeBytes < MAX_BUNDLE_BYTES,
    `${platform}: ${sizeBytes} bytes exceeds MAX_BUNDLE_BYTES (${MAX_BUNDLE_BYTES})`,
  );

  const threePaths = findPaths(THREE_CORE_PATH_PATTERN);
  assert.equal(
    threePaths.length,
    1,
    `${platform}: expected one copy of three, found [${threePaths}]`,
  );

  const expectedOrder = [CRYPTO_GLOBALS_PATH, CURVE_PATH];
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => expectedOrder.includes(sourcePath)),
    expectedOrder,
    `${platform}: ${CRYPTO_GLOBALS_PATH} is not imported before ${CURVE_PATH}`,
  );

  const toolingPaths = findPaths(TOOLING_PATH_PATTERN);
  assert.equal(
    toolingPaths.length,
    0,
    `${platform}: the bundle contains tooling [${toolingPaths}]`,
  );
}

async function checkPhoneBundles(): Promise<void> {
  const bundles = await exportPhoneBundles();
  for (const { platform, format, sizeBytes } of bundles) {
    console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of ${format}`);
  }
  for (const bundle of bundles) checkBundle(bundle);
}

void checkPhoneBundles();
