import { screen } from "@testing-library/react-native";
import { encodeUtf8 } from "@/core/encoding";
import { createConnectedApp } from "@/test/createConnectedApp";
import { restartApp } from "@/test/launchApp";
import { renderApp } from "@/test/render-app";
import { pressButton } from "@/test/screen-actions";
import { throwStorageError } from "@/test/storageFaults";

async function renderWithFailingDisk() {
  const previousApp = await createConnectedApp();
  previousApp.sqlDriver.onStatement = throwStorageError;
  const app = await restartApp(previousApp);
  await renderApp(app);
  return app;
}

async function renderWithCorruptDatabase() {
  const previousApp = await createConnectedApp();
  previousApp.sqlDriver.importBytes(encodeUtf8("not a database".repeat(100)));
  const app = await restartApp(previousApp);
  await renderApp(app);
  return app;
}

describe("DatabaseErrorScreen", () => {
  it("appears when the database cannot be opened", async () => {
    await renderWithCorruptDatabase();

    expect(
      screen.getByRole("heading", { name: "Couldn’t open your garage" }),
    ).toBeOnTheScreen();
  });

  it("opens Home after a successful retry", async () => {
    const app = await renderWithFailingDisk();
    app.sqlDriver.onStatement = null;

    await pressButton(app, "Retry");

    expect(
      screen.getByRole("heading", { name: "Blue hatch" }),
    ).toBeOnTheScreen();
  });

  it("reports a failed retry", async () => {
    const app = await renderWithFailingDisk();

    await pressButton(app, "Retry");

    expect(screen.getByText("Still can’t open your garage")).toBeOnTheScreen();
  });

  it("says what a reset erases", async () => {
    const app = await renderWithCorruptDatabase();

    await pressButton(app, "Erase and start again");

    expect(screen.getByText(/erases every car.*its key/)).toBeOnTheScreen();
  });

  it("erases nothing when the reset is cancelled", async () => {
    const app = await renderWithFailingDisk();
    app.sqlDriver.onStatement = null;

    await pressButton(app, "Erase and start again");
    await pressButton(app, "Cancel");
    await pressButton(app, "Retry");

    expect(app.services.vehicles.getVehicles()).toHaveLength(1);
  });

  it("opens an empty garage after a reset", async () => {
    const app = await renderWithCorruptDatabase();

    await pressButton(app, "Erase and start again");
    await pressButton(app, "Erase all cars");

    expect(screen.getByText("No car paired yet")).toBeOnTheScreen();
  });

  it("deletes the keys in a reset", async () => {
    const app = await renderWithCorruptDatabase();

    await pressButton(app, "Erase and start again");
    await pressButton(app, "Erase all cars");

    expect(app.keyStore.keys.size).toBe(0);
  });

  it("reports a failed reset", async () => {
    const app = await renderWithFailingDisk();

    await pressButton(app, "Erase and start again");
    await pressButton(app, "Erase all cars");

    expect(screen.getByText("Couldn’t start again")).toBeOnTheScreen();
  });
});
