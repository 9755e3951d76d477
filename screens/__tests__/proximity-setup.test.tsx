import { act, screen } from "@testing-library/react-native";
import { INITIAL_PHONE_STATE } from "@/dev/phone/PhoneState";
import { ZONE_FIX_TIMEOUT_MS } from "@/domain/proximity/requestZoneCentre";
import { createConnectedApp } from "@/test/createConnectedApp";
import { createProximityApp } from "@/test/createProximityApp";
import { advanceApp } from "@/test/render-app";
import { pressButton, pressControl } from "@/test/screen-actions";
import { getSavedVehicle, openProximityScreen } from "@/test/settings-actions";
import { failSqlStatements } from "@/test/storageFaults";

const PROXIMITY_SWITCH = "Unlock and lock automatically";
const ZONE_SWITCH = "Don’t unlock at home";
const PHONE_POSITION = INITIAL_PHONE_STATE.position;

describe("the proximity switch", () => {
  it("stays off until the owner has answered about home", async () => {
    const app = await openProximityScreen(await createConnectedApp());

    await pressControl(app, "switch", PROXIMITY_SWITCH);

    expect(screen.getByText("Keep it locked at home?")).toBeOnTheScreen();
    expect(getSavedVehicle(app).proximityEnabled).toBe(false);
  });

  it("says to keep the phone on you after the zone is saved", async () => {
    const app = await openProximityScreen(await createConnectedApp());
    await pressControl(app, "switch", PROXIMITY_SWITCH);

    await pressButton(app, "Save this place as home");

    expect(screen.getByText("Keep your phone on you")).toBeOnTheScreen();
  });

  it("turns off without a question", async () => {
    const app = await openProximityScreen(await createProximityApp());

    await pressControl(app, "switch", PROXIMITY_SWITCH);

    expect(getSavedVehicle(app).proximityEnabled).toBe(false);
  });

  describe("after the zone is declined", () => {
    async function declineZone() {
      const app = await openProximityScreen(await createConnectedApp());
      await pressControl(app, "switch", PROXIMITY_SWITCH);
      await pressButton(app, "No, unlock at home too");
      return app;
    }

    it("turns on", async () => {
      const app = await declineZone();

      await pressButton(app, "Turn on without calibrating");

      expect(
        screen.getByRole("switch", { name: PROXIMITY_SWITCH }),
      ).toBeChecked();
    });

    it("offers calibration", async () => {
      const app = await declineZone();

      await pressButton(app, "Turn on and calibrate");

      expect(screen.getByText("Stand at the door")).toBeOnTheScreen();
    });

    it("reports a failed save", async () => {
      const app = await declineZone();
      failSqlStatements(app, "proximityEnabled");

      await pressButton(app, "Turn on and calibrate");

      expect(screen.getByText("Couldn’t save that")).toBeOnTheScreen();
    });
  });

  describe("without background location", () => {
    async function answerLocationPrompt(answer: "allow" | "refuse") {
      const app = await createConnectedApp();
      app.phone.setPermission("location", "undetermined");
      app.phone.setPermission("backgroundLocation", "undetermined");
      app.phone.setPromptAnswer("backgroundLocation", answer);
      await openProximityScreen(app);
      await pressControl(app, "switch", PROXIMITY_SWITCH);
      await pressButton(app, "Allow location");
      return app;
    }

    it("shows as off with the reason", async () => {
      const app = await createProximityApp();
      app.phone.setPermission("backgroundLocation", "blocked");

      await openProximityScreen(app);

      expect(
        screen.getByRole("switch", { name: PROXIMITY_SWITCH, checked: false }),
      ).toHaveTextContent(/needs location/);
    });

    it("continues once the owner allows it", async () => {
      await answerLocationPrompt("allow");

      expect(screen.getByText("Keep it locked at home?")).toBeOnTheScreen();
    });

    it("offers the system settings after a refusal", async () => {
      const app = await answerLocationPrompt("refuse");

      await pressButton(app, "Open settings");

      expect(app.phone.store.getState().openedSettingsPages).toEqual(["app"]);
    });

    it("continues once it is granted in the system settings", async () => {
      const app = await answerLocationPrompt("refuse");

      app.phone.setPermission("backgroundLocation", "granted");
      await act(() => app.services.permissions.refreshPermissions());

      expect(screen.getByText("Keep it locked at home?")).toBeOnTheScreen();
    });
  });
});

describe("the exclusion zone switch", () => {
  async function startCapture(accuracyM: number | null) {
    const app = await openProximityScreen(await createConnectedApp());
    app.phone.store.setState({ accuracyM });
    await pressControl(app, "switch", ZONE_SWITCH);
    await pressButton(app, "Save this place as home");
    return app;
  }

  it("saves the phone's position", async () => {
    const app = await startCapture(20);

    expect(getSavedVehicle(app).exclusionZone).toEqual(PHONE_POSITION);
  });

  it("shows that it is waiting for a fix", async () => {
    await startCapture(null);

    expect(screen.getByRole("button", { name: /Finding/ })).toBeBusy();
  });

  it("says when there is no fix", async () => {
    const app = await startCapture(null);

    await advanceApp(app, ZONE_FIX_TIMEOUT_MS);

    expect(screen.getByText("Couldn’t find your position")).toBeOnTheScreen();
  });

  it("ignores a fix that arrives after the owner has declined", async () => {
    const app = await startCapture(null);

    await pressButton(app, "No, unlock at home too");
    app.phone.store.setState({ accuracyM: 20 });
    await advanceApp(app, ZONE_FIX_TIMEOUT_MS);

    expect(getSavedVehicle(app).exclusionZone).toBeNull();
  });

  it("names a refused permission", async () => {
    const app = await createConnectedApp();
    app.phone.setPermission("location", "blocked");

    await openProximityScreen(app);
    await pressControl(app, "switch", ZONE_SWITCH);

    expect(screen.getByRole("alert")).toHaveTextContent(
      /Location isn’t allowed/,
    );
  });

  it("removes the zone after a confirmation", async () => {
    const app = await startCapture(20);

    await pressControl(app, "switch", ZONE_SWITCH);
    await pressButton(app, "Forget home");

    expect(getSavedVehicle(app).exclusionZone).toBeNull();
  });
});
