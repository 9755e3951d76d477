import { act, screen } from "@testing-library/react-native";
import { MODULE_PROFILES } from "@/dev/module/moduleProfiles";
import { SCAN_DURATION_MS } from "@/domain/pairing/ModuleScanner";
import { LinkError, type LinkErrorCode } from "@/domain/ports/ModuleLink";
import { addVehicle } from "@/test/createConnectedApp";
import type { TestApp } from "@/test/launchApp";
import { openScan, renderEmptyGarage } from "@/test/pairing-actions";
import { advanceApp } from "@/test/render-app";
import { pressButton } from "@/test/screen-actions";

/** Opens Scan after `prepareApp` has set the conditions. */
async function renderScan(
  prepareApp?: (app: TestApp) => void,
): Promise<TestApp> {
  const app = await renderEmptyGarage();
  prepareApp?.(app);
  await openScan(app, "Add car");
  return app;
}

function setModulesInRange({ link }: TestApp, isInRange: boolean): void {
  for (const { id } of MODULE_PROFILES) link.setInRange(id, isInRange);
}

function failNextScan({ clock, link }: TestApp, code: LinkErrorCode): void {
  jest
    .spyOn(link, "scanModules")
    .mockImplementationOnce((_, onError) =>
      clock.scheduleTask(0, () => onError(new LinkError(code))),
    );
}

describe("Scan", () => {
  it("lists the strongest module first", async () => {
    await renderScan(({ link, thirdModule }) =>
      link.setRssi(thirdModule.id, -40),
    );

    expect(screen.getAllByText(/^Module /)[0]).toHaveTextContent("Module B805");
  });

  it("counts down", async () => {
    const app = await renderScan();

    await advanceApp(app, 6000);

    expect(screen.getByText("24 s left")).toBeOnTheScreen();
  });

  it("says that no module was found after 30 s", async () => {
    const app = await renderScan((app) => setModulesInRange(app, false));

    await advanceApp(app, SCAN_DURATION_MS);

    expect(
      screen.getByText("No module found — check the car's ignition power"),
    ).toBeOnTheScreen();
  });

  it("scans again on Retry", async () => {
    const app = await renderScan((app) => setModulesInRange(app, false));
    await advanceApp(app, SCAN_DURATION_MS);
    setModulesInRange(app, true);

    await pressButton(app, "Retry");

    expect(screen.getByText("Module 4F2A")).toBeOnTheScreen();
  });

  it("keeps the modules when it finishes", async () => {
    const app = await renderScan();

    await advanceApp(app, SCAN_DURATION_MS);

    expect(screen.getByText("Choose your module")).toBeOnTheScreen();
    expect(screen.getAllByText(/^Module /)).toHaveLength(3);
  });

  it("explains a failed scan", async () => {
    await renderScan((app) => failNextScan(app, "scanFailed"));

    expect(screen.getByText("Couldn’t search")).toBeOnTheScreen();
  });

  it("offers the Bluetooth settings while Bluetooth is off", async () => {
    const app = await renderScan(({ link }) => link.setBluetoothState("off"));

    await pressButton(app, "Open settings");

    expect(app.phone.store.getState().openedSettingsPages).toEqual([
      "bluetooth",
    ]);
  });

  it.each(["off", "unauthorised"] as const)(
    "resumes when Bluetooth is no longer %s",
    async (state) => {
      const app = await renderScan(({ link }) => link.setBluetoothState(state));

      act(() => app.link.setBluetoothState("on"));
      await advanceApp(app);

      expect(screen.getByText("Module 4F2A")).toBeOnTheScreen();
    },
  );

  it("resumes when location is allowed on Android 11", async () => {
    const app = await renderScan((app) => {
      app.phone.setPermission("location", "denied");
      failNextScan(app, "locationRequired");
    });

    await pressButton(app, "Turn on location");

    expect(screen.getByText("Module 4F2A")).toBeOnTheScreen();
  });

  it.each(["Back", /Module 4F2A/])("stops when %s is pressed", async (name) => {
    const app = await renderScan();

    await pressButton(app, name);

    expect(app.services.scanner.store.getState().status).toBe("idle");
  });

  it("stops in the background", async () => {
    const app = await renderScan();

    act(() => app.phone.store.setState({ isForeground: false }));

    expect(app.services.scanner.store.getState().status).toBe("idle");
  });

  it("opens Home if the first car is saved after its form was left", async () => {
    const app = await renderScan();

    await act(() => addVehicle(app, app.simulatedModule));
    await advanceApp(app);

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });
});
