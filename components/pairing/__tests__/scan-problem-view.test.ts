import { describe, expect, it } from "vitest";
import {
  findScanProblem,
  getScanProblemView,
} from "@/components/pairing/scan-problem-view";
import type { ScanState } from "@/domain/pairing/ModuleScanner";
import { createTranslator } from "@/i18n/createTranslator";

const { t } = createTranslator();
const SCAN: ScanState = { status: "scanning", modules: [], errorCode: null };

describe("findScanProblem", () => {
  it.each(["on", null] as const)(
    "finds none during a scan with Bluetooth state %s",
    (bluetoothState) => {
      expect(findScanProblem(SCAN, bluetoothState)).toBeNull();
    },
  );

  it("finds a timeout in a finished scan without modules", () => {
    expect(findScanProblem({ ...SCAN, status: "finished" }, "on")).toBe(
      "timeout",
    );
  });

  it("finds none in a finished scan with a module", () => {
    const modules = [{ moduleId: "id", name: null, rssi: -50 }];

    expect(
      findScanProblem({ ...SCAN, status: "finished", modules }, "on"),
    ).toBeNull();
  });

  it.each(["locationRequired", "scanFailed"] as const)(
    "finds the scan error %s",
    (errorCode) => {
      expect(
        findScanProblem({ ...SCAN, status: "failed", errorCode }, "on"),
      ).toBe(errorCode);
    },
  );

  it("prefers the Bluetooth state to the scan's outcome", () => {
    expect(findScanProblem({ ...SCAN, status: "failed" }, "off")).toBe("off");
  });
});

describe("getScanProblemView", () => {
  it.each([
    ["timeout", "retry"],
    ["scanFailed", "retry"],
    ["off", "bluetooth"],
    ["unauthorised", "bluetooth"],
    ["locationRequired", "location"],
  ] as const)("answers %s with the fix %s", (problem, expectedFix) => {
    expect(getScanProblemView(t, problem).action?.fix).toBe(expectedFix);
  });

  it("offers no action on an unsupported phone", () => {
    expect(getScanProblemView(t, "unsupported").action).toBeNull();
  });
});
