import { describe, expect, it, vi } from "vitest";
import { createBluetoothPermissions } from "@/infrastructure/ble/createBluetoothPermissions";

const SCAN = "android.permission.BLUETOOTH_SCAN";
const CONNECT = "android.permission.BLUETOOTH_CONNECT";

function createFixture(
  androidApiLevel: number | null,
  grantedNames: string[] = [],
) {
  const requestMultiple = vi.fn();
  const checkPermission = async (name: string) => grantedNames.includes(name);
  return {
    requestMultiple,
    permissions: createBluetoothPermissions(
      { check: checkPermission, requestMultiple },
      androidApiLevel,
    ),
  };
}

describe("createBluetoothPermissions", () => {
  it("requests both permissions in one prompt on Android 12", async () => {
    const { permissions, requestMultiple } = createFixture(31);

    await permissions.requestPermissions();

    expect(requestMultiple).toHaveBeenCalledExactlyOnceWith([SCAN, CONNECT]);
  });

  it.each([30, null])(
    "requests nothing at Android API level %s",
    async (apiLevel) => {
      const { permissions, requestMultiple } = createFixture(apiLevel);

      await permissions.requestPermissions();

      expect(requestMultiple).not.toHaveBeenCalled();
    },
  );

  it.each([
    [31, [SCAN, CONNECT], true],
    [31, [SCAN], false],
    [31, [CONNECT], false],
    [30, [], true],
    [null, [], true],
  ])(
    "at Android API level %s with %j reports %s",
    async (apiLevel, grantedNames, expected) => {
      const { permissions } = createFixture(apiLevel, grantedNames);

      expect(await permissions.checkPermissions()).toBe(expected);
    },
  );
});
