import { describe, expect, it, vi } from "vitest";
import { SimulatedPhone } from "@/dev/phone/SimulatedPhone";
import { FIX_EXPIRY_MS, watchRecentFix } from "@/domain/parking/watchRecentFix";
import { FakeClock } from "@/test/FakeClock";

function startWatching(accuracyM = 20) {
  const clock = new FakeClock();
  const phone = new SimulatedPhone(clock, { accuracyM });
  phone.setPermission("location", "granted");
  const listener = vi.fn();
  const unsubscribe = watchRecentFix(phone.adapters.location, clock, listener);
  return { clock, listener, phone, unsubscribe };
}

describe("watchRecentFix", () => {
  it("reports the cached fix before the first live one", async () => {
    const { clock, listener } = startWatching();

    await clock.advanceTime(0);

    expect(listener).toHaveBeenCalledOnce();
  });

  it("reports null once the fixes have stopped for FIX_EXPIRY_MS", async () => {
    const { clock, listener, phone } = startWatching();

    phone.store.setState({ accuracyM: null });
    await clock.advanceTime(FIX_EXPIRY_MS);

    expect(listener).toHaveBeenLastCalledWith(null);
  });

  it("does not report null while fixes arrive", async () => {
    const { clock, listener } = startWatching();

    await clock.advanceTime(2 * FIX_EXPIRY_MS);

    expect(listener).not.toHaveBeenCalledWith(null);
  });

  it("does not expire a coarse fix", async () => {
    const { clock, listener, phone } = startWatching(2000);

    phone.store.setState({ accuracyM: null });
    await clock.advanceTime(2 * FIX_EXPIRY_MS);

    expect(listener).not.toHaveBeenCalledWith(null);
  });

  it("reports nothing after unsubscribing", async () => {
    const { clock, listener, unsubscribe } = startWatching();

    unsubscribe();
    await clock.advanceTime(2 * FIX_EXPIRY_MS);

    expect(listener).not.toHaveBeenCalled();
  });
});
