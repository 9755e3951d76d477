import { describe, expect, it, vi } from "vitest";
import { INITIAL_PHONE_STATE, type PhoneState } from "@/dev/phone/PhoneState";
import { isLocationAvailable } from "@/domain/permissions/PermissionService";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import { launchApp, SETTLE_MS } from "@/test/launchApp";
import { runUntilSettled } from "@/test/runUntilSettled";

const PERMISSION_KINDS = [
  "location",
  "backgroundLocation",
  "notifications",
] as const;

/** Every permission that `statuses` omits is undetermined. */
async function launchWithPermissions(
  statuses: Partial<PhoneState["permissions"]> = {},
) {
  const environment = createTestEnvironment();
  const { store } = environment.phone;
  store.setState({
    permissions: { ...INITIAL_PHONE_STATE.permissions, ...statuses },
  });
  const app = await launchApp(environment);
  return {
    ...app,
    permissions: app.services.permissions,
    getOpenedPages: () => store.getState().openedSettingsPages,
  };
}

describe("refreshPermissions", () => {
  it("reads the permissions at launch without a prompt", async () => {
    const { permissions } = await launchWithPermissions({
      location: "granted",
    });

    expect(permissions.store.getState()).toMatchObject({
      location: { foreground: "granted", background: "undetermined" },
      notifications: "undetermined",
    });
  });

  it("runs when the app returns to the foreground", async () => {
    const { clock, permissions, phone } = await launchWithPermissions();
    phone.store.setState({ isForeground: false });
    phone.setPermission("notifications", "granted");

    phone.store.setState({ isForeground: true });
    await clock.advanceTime(SETTLE_MS);

    expect(permissions.store.getState().notifications).toBe("granted");
  });

  it("keeps the previous state if the OS does not answer", async () => {
    const { notifier, permissions } = await launchWithPermissions();
    const previousState = permissions.store.getState();
    vi.spyOn(notifier, "getPermission").mockRejectedValue(
      new Error("getPermission failed"),
    );

    await permissions.refreshPermissions();

    expect(permissions.store.getState()).toBe(previousState);
  });
});

describe("requestPermission", () => {
  it.each(PERMISSION_KINDS)(
    "resolves with true if %s is allowed",
    async (kind) => {
      const { permissions } = await launchWithPermissions({
        location: "granted",
        [kind]: "undetermined",
      });

      expect(await permissions.requestPermission(kind)).toBe(true);
    },
  );

  it.each(PERMISSION_KINDS)(
    "resolves with false if %s is refused",
    async (kind) => {
      const { permissions, phone } = await launchWithPermissions();
      phone.setPromptAnswer(kind, "refuse");

      expect(await permissions.requestPermission(kind)).toBe(false);
    },
  );

  it("resolves with false if the prompt fails", async () => {
    const { notifier, permissions } = await launchWithPermissions();
    vi.spyOn(notifier, "requestPermission").mockRejectedValue(
      new Error("requestPermission failed"),
    );

    expect(await permissions.requestPermission("notifications")).toBe(false);
  });
});

describe("fixPermission", () => {
  it("prompts again for a denied permission", async () => {
    const { permissions } = await launchWithPermissions({
      notifications: "denied",
    });

    await permissions.fixPermission("notifications");

    expect(permissions.store.getState().notifications).toBe("granted");
  });

  it("opens the app's settings if the OS refuses without a prompt", async () => {
    const { permissions, phone, getOpenedPages } = await launchWithPermissions({
      location: "granted",
      backgroundLocation: "denied",
    });
    phone.setPromptAnswer("backgroundLocation", "refuse");

    await permissions.fixPermission("backgroundLocation");

    expect(getOpenedPages()).toEqual(["app"]);
  });

  it("opens no settings after the owner refuses a prompt", async () => {
    const { permissions, phone, getOpenedPages } = await launchWithPermissions({
      notifications: "denied",
    });
    phone.setPromptAnswer("notifications", "refuse");

    const fix = permissions.fixPermission("notifications");
    phone.store.setState({ isForeground: false });
    phone.store.setState({ isForeground: true });
    await fix;

    expect(getOpenedPages()).toEqual([]);
  });

  it("opens the app's settings for a blocked permission", async () => {
    const { permissions, getOpenedPages } = await launchWithPermissions({
      notifications: "blocked",
    });

    await permissions.fixPermission("notifications");

    expect(getOpenedPages()).toEqual(["app"]);
  });
});

describe("fixLocation", () => {
  it("prompts for the permission", async () => {
    const { permissions } = await launchWithPermissions();

    await permissions.fixLocation();

    expect(isLocationAvailable(permissions.store.getState())).toBe(true);
  });

  it.each([
    [false, ["location"]],
    [true, []],
  ])(
    "with isLocationServiceEnabled %s opens the pages %j",
    async (isLocationServiceEnabled, expectedPages) => {
      const { permissions, phone, getOpenedPages } =
        await launchWithPermissions({ location: "granted" });
      phone.store.setState({ isLocationServiceEnabled });

      await permissions.fixLocation();

      expect(getOpenedPages()).toEqual(expectedPages);
    },
  );
});

describe("fixBluetooth", () => {
  it("opens the Bluetooth settings while it is off", async () => {
    const { clock, link, permissions, getOpenedPages } =
      await launchWithPermissions();
    link.setBluetoothState("off");

    await runUntilSettled(clock, permissions.fixBluetooth());

    expect(getOpenedPages()).toEqual(["bluetooth"]);
  });

  it("opens the app's settings if the prompt is refused", async () => {
    const { clock, link, permissions, getOpenedPages } =
      await launchWithPermissions();
    link.setPermissionRefused(true);

    await runUntilSettled(clock, permissions.fixBluetooth());

    expect(getOpenedPages()).toEqual(["app"]);
  });

  it("opens no settings if the prompt is accepted", async () => {
    const { clock, link, permissions, getOpenedPages } =
      await launchWithPermissions();
    link.setBluetoothState("unauthorised");

    await runUntilSettled(clock, permissions.fixBluetooth());

    expect(getOpenedPages()).toEqual([]);
  });
});
