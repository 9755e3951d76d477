import { describe, expect, it } from "vitest";
import { mapBleError } from "@/infrastructure/ble/bleErrors";
import { FakeBleError } from "@/test/ble/FakeBleError";

describe("mapBleError", () => {
  it.each([
    [100, "unsupported"],
    [101, "unauthorised"],
    [102, "bluetoothOff"],
    [200, "disconnected"],
    [201, "disconnected"],
    [205, "disconnected"],
    [302, "wrongModule"],
    [404, "wrongModule"],
    [601, "locationRequired"],
  ])("maps errorCode %i to %s", (errorCode, expectedCode) => {
    const error = mapBleError(new FakeBleError(errorCode), "writeFailed");

    expect(error.code).toBe(expectedCode);
  });

  it.each([0, 2, 3, 103, 104, 203, 204, 206])(
    "maps the transient errorCode %i to the fallback",
    (errorCode) => {
      const error = mapBleError(
        new FakeBleError(errorCode),
        "connectionFailed",
      );

      expect(error.code).toBe("connectionFailed");
    },
  );

  it("keeps a value that is not a BleError as the cause", () => {
    const error = mapBleError("failure", "scanFailed");

    expect(error).toMatchObject({ code: "scanFailed", cause: "failure" });
  });
});
