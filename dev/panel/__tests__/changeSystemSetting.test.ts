import { describe, expect, it } from "vitest";
import { changeSystemSetting } from "@/dev/panel/changeSystemSetting";
import { launchApp, SETTLE_MS } from "@/test/launchApp";

describe("changeSystemSetting", () => {
  it("makes an app in the foreground re-read the setting", async () => {
    const { clock, phone, services } = await launchApp();

    changeSystemSetting(phone.store, { isBatteryOptimised: true });
    await clock.advanceTime(SETTLE_MS);

    expect(services.permissions.store.getState().isBatteryOptimised).toBe(true);
  });

  it.each([true, false])("leaves isForeground %s", async (isForeground) => {
    const { phone } = await launchApp();
    phone.store.setState({ isForeground });

    changeSystemSetting(phone.store, { isBatteryOptimised: true });

    expect(phone.store.getState().isForeground).toBe(isForeground);
  });
});
