import { act, fireEvent, screen } from "@testing-library/react-native";
import { getDeliveredNotifications } from "@/test/alertActions";
import { enterText } from "@/test/pairing-actions";
import { advanceApp } from "@/test/render-app";
import { pressButton, pressControl } from "@/test/screen-actions";
import {
  getSavedVehicle,
  openVehicleSettings,
  restartRenderedApp,
} from "@/test/settings-actions";
import { throwStorageError } from "@/test/storageFaults";

const UNUSUAL_NAMES = [
  "O'Brien's 🚗",
  "車",
  "a'); DROP TABLE vehicles;--",
  "{{name}} $t(common.back) $&",
];

/** Opens Vehicle settings and types into the sheet of the row `label`, without saving. */
async function editDetail(label: "Name" | "Plate", text: string) {
  const app = await openVehicleSettings();
  await pressButton(app, label);
  await enterText(app, label, text);
  return app;
}

describe("Vehicle settings: saving a detail", () => {
  it("shows a new name on Home", async () => {
    const app = await editDetail("Name", "Family car");

    await pressButton(app, "Save");
    await pressButton(app, "Back");

    expect(
      screen.getByRole("heading", { name: "Family car" }),
    ).toBeOnTheScreen();
  });

  it.each(UNUSUAL_NAMES)("keeps the name %s across a restart", async (name) => {
    const app = await editDetail("Name", name);

    await pressButton(app, "Save");
    await openVehicleSettings(await restartRenderedApp(app));

    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  it.each(UNUSUAL_NAMES)("uses the name %s in a notification", async (name) => {
    const app = await editDetail("Name", name);
    await pressButton(app, "Save");
    await act(async () => app.phone.store.setState({ isForeground: false }));

    app.simulatedModule.sendBadAuth();
    await advanceApp(app);

    const [notification] = getDeliveredNotifications(app);
    expect(notification?.body).toContain(name);
  });

  it("saves a trimmed plate from the keyboard's return key", async () => {
    const app = await editDetail("Plate", " AB12 CDE ");

    fireEvent(screen.getByLabelText("Plate"), "submitEditing");
    await advanceApp(app);

    expect(getSavedVehicle(app).plate).toBe("AB12 CDE");
  });

  it("removes a plate that is cleared", async () => {
    const app = await editDetail("Plate", "AB12 CDE");
    await pressButton(app, "Save");

    await pressButton(app, "Plate");
    await enterText(app, "Plate", "");
    await pressButton(app, "Save");

    expect(screen.getByText("Not set")).toBeOnTheScreen();
  });

  it("keeps a new fuel type across a restart", async () => {
    const app = await openVehicleSettings();
    await pressButton(app, "Fuel type");
    await pressControl(app, "radio", "Hybrid");

    await pressButton(app, "Save");
    await openVehicleSettings(await restartRenderedApp(app));

    expect(screen.getByText("Hybrid")).toBeOnTheScreen();
  });

  it("keeps a new paint across a restart", async () => {
    const app = await openVehicleSettings();

    await pressControl(app, "radio", "Red");
    await openVehicleSettings(await restartRenderedApp(app));

    expect(screen.getByRole("radio", { name: "Red" })).toBeChecked();
  });

  it.each([
    ["Name", "   ", "Give your car a name."],
    ["Name", "x".repeat(31), "Use 30 characters or fewer."],
    ["Plate", "X".repeat(16), "Use 15 characters or fewer."],
  ] as const)("rejects the %s %j", async (label, text, message) => {
    const app = await editDetail(label, text);

    await pressButton(app, "Save");

    expect(screen.getByRole("alert", { name: message })).toBeOnTheScreen();
    expect(getSavedVehicle(app)).toMatchObject({
      name: "Blue hatch",
      plate: null,
    });
  });
});

describe("Vehicle settings: a failed save", () => {
  it("is reported", async () => {
    const app = await editDetail("Name", "Family car");
    app.sqlDriver.onStatement = throwStorageError;

    await pressButton(app, "Save");

    expect(screen.getByText("Couldn’t save that")).toBeOnTheScreen();
  });

  it("keeps the typed text for another attempt", async () => {
    const app = await editDetail("Name", "Family car");
    app.sqlDriver.onStatement = throwStorageError;
    await pressButton(app, "Save");
    app.sqlDriver.onStatement = null;

    await pressButton(app, "Save");

    expect(getSavedVehicle(app).name).toBe("Family car");
  });

  it("leaves the previous paint selected", async () => {
    const app = await openVehicleSettings();
    app.sqlDriver.onStatement = throwStorageError;

    await pressControl(app, "radio", "Red");

    expect(screen.getByRole("radio", { name: "Blue" })).toBeChecked();
  });
});

describe("Vehicle settings: closing a sheet", () => {
  it("asks nothing when the text is unchanged", async () => {
    const app = await editDetail("Name", "Blue hatch");

    await pressButton(app, "Cancel");

    expect(
      screen.getByRole("heading", { name: "Vehicle settings" }),
    ).toBeOnTheScreen();
  });

  it("asks before a tap outside discards unsaved text", async () => {
    const app = await editDetail("Name", "Family car");

    fireEvent.press(
      screen.getByTestId("sheet-scrim", { includeHiddenElements: true }),
    );
    await advanceApp(app);

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("returns to the typed text after Keep editing", async () => {
    const app = await editDetail("Name", "Family car");
    await pressButton(app, "Cancel");

    await pressButton(app, "Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Family car");
  });

  it("reopens with the saved text after Discard", async () => {
    const app = await editDetail("Name", "Family car");
    await pressButton(app, "Cancel");

    await pressButton(app, "Discard");
    await pressButton(app, "Name");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Blue hatch");
  });
});
