import { expect } from "@playwright/test";
import { getButton, openTab } from "./support/app";
import { openPairedApp } from "./support/pairing";
import { test } from "./support/test";

test("11. Parked location: a disconnect saves the pin that Find my car leads to", async ({
  app,
  page,
  simulator,
}) => {
  await openPairedApp(page);
  await openTab(page, "Locate");
  await expect(app.getByText("Position unknown")).toBeVisible();
  await simulator.selectOption("Accuracy", "20 m");

  await simulator.setSwitch("In range", false);

  await expect(
    app.getByRole("img", { name: "Your car", exact: true }),
  ).toBeVisible();
  await expect(app.getByText(/^Parked .* within 20 m$/)).toBeVisible();
  await getButton(page, "Find my car").click();
  await expect(simulator.getSection("Opened by the app")).toContainText(
    "https://www.google.com/maps/dir/?api=1&destination=51.50735,-0.12776&travelmode=walking",
  );
});
