import { describe, expect, it } from "vitest";
import { selectHomeBanner } from "@/components/home/home-banner-view";

const HEALTHY = {
  isKeyMissing: false,
  bluetoothState: "on",
  problem: null,
  hasWriteFailed: false,
} as const;

describe("selectHomeBanner", () => {
  it("selects nothing for a healthy key", () => {
    expect(selectHomeBanner(HEALTHY)).toBeNull();
  });

  it("selects nothing while the Bluetooth state is unknown", () => {
    expect(selectHomeBanner({ ...HEALTHY, bluetoothState: null })).toBeNull();
  });

  it("puts Bluetooth before a missing key, because pairing needs it", () => {
    expect(
      selectHomeBanner({
        ...HEALTHY,
        bluetoothState: "off",
        isKeyMissing: true,
      }),
    ).toBe("off");
  });

  it("puts a key problem before a storage failure", () => {
    expect(
      selectHomeBanner({
        ...HEALTHY,
        problem: "keyRejected",
        hasWriteFailed: true,
      }),
    ).toBe("keyRejected");
  });

  it("reports a link with too small an MTU as an unsupported phone", () => {
    expect(selectHomeBanner({ ...HEALTHY, problem: "unsupportedLink" })).toBe(
      "unsupported",
    );
  });

  it("reports a storage failure", () => {
    expect(selectHomeBanner({ ...HEALTHY, hasWriteFailed: true })).toBe(
      "storageFailed",
    );
  });
});
