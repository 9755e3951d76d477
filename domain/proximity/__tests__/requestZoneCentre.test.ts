import { describe, expect, it, vi } from "vitest";
import { INITIAL_PHONE_STATE } from "@/dev/phone/PhoneState";
import { SimulatedPhone } from "@/dev/phone/SimulatedPhone";
import {
  requestZoneCentre,
  ZONE_FIX_TIMEOUT_MS,
} from "@/domain/proximity/requestZoneCentre";
import { FakeClock } from "@/test/FakeClock";

function startRequest(accuracyM: number | null) {
  const clock = new FakeClock();
  const phone = new SimulatedPhone(clock, { accuracyM });
  phone.setPermission("location", "granted");
  const onResult = vi.fn();
  const cancelRequest = requestZoneCentre(
    { ...phone.adapters, clock },
    onResult,
  );
  return { clock, phone, onResult, cancelRequest };
}

describe("requestZoneCentre", () => {
  it("reports the position of the first accurate fix", async () => {
    const { clock, onResult } = startRequest(50);

    await clock.advanceTime(ZONE_FIX_TIMEOUT_MS);

    expect(onResult.mock.calls).toEqual([[INITIAL_PHONE_STATE.position]]);
  });

  it.each([51, null])(
    "times out with an accuracyM of %s",
    async (accuracyM) => {
      const { clock, onResult } = startRequest(accuracyM);

      await clock.advanceTime(ZONE_FIX_TIMEOUT_MS);

      expect(onResult.mock.calls).toEqual([[null]]);
    },
  );

  it("stops watching the position after the timeout", async () => {
    const { clock, phone } = startRequest(null);

    await clock.advanceTime(ZONE_FIX_TIMEOUT_MS);

    expect(phone.store.getState().locationWatcherCount).toBe(0);
  });

  it("reports nothing once it is cancelled", async () => {
    const { clock, onResult, cancelRequest } = startRequest(20);

    cancelRequest();
    await clock.advanceTime(ZONE_FIX_TIMEOUT_MS);

    expect(onResult).not.toHaveBeenCalled();
  });
});
