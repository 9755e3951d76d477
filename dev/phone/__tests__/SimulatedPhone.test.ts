import { describe, expect, it, vi } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import { FIRST_FIX_DELAY_MS } from "@/dev/phone/createSimulatedLocation";
import { INITIAL_PHONE_STATE, type PhoneState } from "@/dev/phone/PhoneState";
import { SimulatedPhone } from "@/dev/phone/SimulatedPhone";
import { FakeClock } from "@/test/FakeClock";

const REFERENCE = { alertId: "alert-1", vehicleId: "car-1" };
const ALERT = { ...REFERENCE, title: "Battery low", body: "11.6 V" };
const NO_PERMISSIONS = { permissions: INITIAL_PHONE_STATE.permissions };

function createPhone(state: Partial<PhoneState> = {}) {
  const clock = new FakeClock();
  const phone = new SimulatedPhone(clock, {
    permissions: {
      location: "granted",
      backgroundLocation: "granted",
      notifications: "granted",
    },
    ...state,
  });
  return { clock, phone, listener: vi.fn(), ...phone.adapters };
}

describe("SimulatedPhone", () => {
  it("blocks a permission after the second refusal", async () => {
    const { phone, notifier } = createPhone(NO_PERMISSIONS);
    phone.setPromptAnswer("notifications", "refuse");

    await notifier.requestPermission();
    await notifier.requestPermission();

    expect(await notifier.getPermission()).toBe("blocked");
  });

  it("delivers a fix each second", async () => {
    const { clock, location, listener } = createPhone();
    location.watchPosition(listener);

    await clock.advanceTime(FIRST_FIX_DELAY_MS + 2 * SECOND_MS);

    expect(listener).toHaveBeenCalledTimes(3);
  });

  it.each([
    NO_PERMISSIONS,
    { accuracyM: null },
    { isLocationServiceEnabled: false },
    { isForeground: false },
  ])("delivers no foreground fix with %j", async (state) => {
    const { clock, location, listener } = createPhone(state);
    location.watchPosition(listener);

    await clock.advanceTime(MINUTE_MS);

    expect(listener).not.toHaveBeenCalled();
  });

  it("leaves no timer when a watcher unsubscribes in its listener", async () => {
    const { clock, location } = createPhone();
    const unsubscribe = location.watchPositionInBackground(() => unsubscribe());

    await clock.advanceTime(FIRST_FIX_DELAY_MS);

    expect(clock.pendingTaskCount).toBe(0);
  });

  it("rejects startService in the background", async () => {
    const { foregroundService } = createPhone({ isForeground: false });

    await expect(foregroundService.startService()).rejects.toThrow(
      "background",
    );
  });

  it("presents no notification in the foreground", async () => {
    const { phone, notifier } = createPhone();

    await notifier.notify(ALERT);

    expect(phone.store.getState().deliveredNotifications).toEqual([]);
  });

  it("delivers a scheduled notification after its state is restored from JSON", async () => {
    const original = createPhone({ isForeground: false });
    await original.notifier.scheduleNotification(ALERT, MINUTE_MS);
    const { clock, phone } = createPhone(
      JSON.parse(JSON.stringify(original.phone.store.getState())),
    );

    await clock.advanceTime(MINUTE_MS);

    expect(phone.store.getState().deliveredNotifications).toEqual([ALERT]);
  });

  it("does not deliver a cancelled notification", async () => {
    const { clock, phone, notifier } = createPhone({ isForeground: false });
    await notifier.scheduleNotification(ALERT, MINUTE_MS);

    await notifier.cancelNotification(ALERT.alertId);
    await clock.advanceTime(MINUTE_MS);

    expect(phone.store.getState().deliveredNotifications).toEqual([]);
  });

  it("reports a tap without a listener to the next listener", async () => {
    const { phone, notifier, listener } = createPhone({
      deliveredNotifications: [ALERT],
    });
    phone.tapNotification(ALERT.alertId);

    notifier.onNotificationTap(listener);

    expect(listener).toHaveBeenCalledExactlyOnceWith(REFERENCE);
  });

  it("calls no listener of a killed process", async () => {
    const { clock, phone, lifecycle, location, listener } = createPhone();
    lifecycle.onForegroundChange(listener);
    location.watchPositionInBackground(listener);

    phone.killAppProcess();
    phone.store.setState({ isForeground: false });
    await clock.advanceTime(MINUTE_MS);

    expect(listener).not.toHaveBeenCalled();
  });
});
