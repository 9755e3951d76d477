import { expect } from "@playwright/test";
import { getButton, openTab } from "./support/app";
import { STATE_FRAME_INTERVAL_MS } from "./support/clock";
import { openPairedApp } from "./support/pairing";
import { test } from "./support/test";

test.beforeEach(async ({ page, simulator }) => {
  await page.clock.install();
  await openPairedApp(page);
  await simulator.setSwitch("App in background", true);
});

test("9. Low battery: repeated 11.6 V frames raise one alert", async ({
  app,
  page,
  simulator,
}) => {
  const notifications = app
    .getByRole("region", { name: "Notifications" })
    .getByRole("button");

  await simulator.setStepper("Battery", 11.6);
  await page.clock.runFor(3 * STATE_FRAME_INTERVAL_MS);

  await expect(notifications).toHaveText([/Battery is low.*11\.6 V/]);
  await page.clock.runFor(5 * STATE_FRAME_INTERVAL_MS);
  await getButton(page, "Open Fobless").click();
  await openTab(page, "Alerts");
  await expect(getButton(page, /Battery is low/)).toHaveText([/11\.6 V/]);
  await expect(
    app.getByRole("tab", { name: "Alerts, 1 unread" }),
  ).toBeVisible();
  await expect(
    simulator.getSection("Notifications").getByRole("button"),
  ).toHaveCount(1);
});

test("a tap on a notification opens Status", async ({
  app,
  page,
  simulator,
}) => {
  await simulator.pressButton("Send bad_auth");

  await getButton(page, /^Unauthorised attempt/).click();

  await expect(
    app.getByRole("tab", { name: "Status", selected: true }),
  ).toBeVisible();
});
