import { act, fireEvent, screen } from "@testing-library/react-native";
import { HOUR_MS } from "@/core/durations";
import { addVehicle, createConnectedApp } from "@/test/createConnectedApp";
import type { TestApp } from "@/test/launchApp";
import { enterText, openScan } from "@/test/pairing-actions";
import { advanceApp, renderApp } from "@/test/render-app";
import { runUntilSettled } from "@/test/runUntilSettled";
import { pressButton } from "@/test/screen-actions";
import { failKeyStoreMethod, failSqlStatements } from "@/test/storageFaults";

async function renderGarage(app: TestApp): Promise<void> {
  await renderApp(app);
  fireEvent.press(screen.getByRole("tab", { name: "Garage" }));
  await advanceApp(app);
}

/** "Blue hatch" was seen 3 h ago, and "Family car" is connected. */
async function renderTwoCars() {
  const app = await createConnectedApp();
  app.clock.setWallTime(app.clock.getWallTimeMs() + 3 * HOUR_MS);
  await addVehicle(app, app.secondModule, {
    name: "Family car",
    fuelType: "electric",
    plate: "AB12 CDE",
  });
  await renderGarage(app);
  return app;
}

async function renderUnpairedCar() {
  const app = await createConnectedApp();
  await runUntilSettled(
    app.clock,
    app.services.garage.unpairVehicle(app.vehicleId),
  );
  await renderGarage(app);
  return app;
}

function getCard(name: string) {
  return screen.getByRole("button", { name });
}

describe("Garage: the list", () => {
  it("describes the connected car", async () => {
    await renderTwoCars();

    expect(getCard("Family car")).toHaveTextContent(
      /Electric · AB12 CDE\s*Connected$/,
    );
  });

  it("shows when another car was last seen", async () => {
    await renderTwoCars();

    expect(getCard("Blue hatch")).toHaveTextContent(/Petrol\s*Seen 3 h ago$/);
  });

  it("shows when the active car was last seen once it is out of range", async () => {
    const app = await renderTwoCars();

    await act(async () => app.link.setInRange(app.secondModule.id, false));
    await advanceApp(app);

    expect(getCard("Family car")).toHaveTextContent(
      /Out of range\s*Seen just now$/,
    );
  });
});

describe("Garage: tapping a car", () => {
  it("opens Home for that car", async () => {
    const app = await renderTwoCars();

    await pressButton(app, "Blue hatch");

    expect(
      screen.getByRole("heading", { name: "Blue hatch" }),
    ).toBeOnTheScreen();
  });

  it("stays on the Garage with an error if the switch cannot be saved", async () => {
    const app = await renderTwoCars();
    failSqlStatements(app, "SET isActive");

    await pressButton(app, "Blue hatch");

    expect(screen.getByText("Couldn’t save that")).toBeOnTheScreen();
    expect(getCard("Family car")).toBeSelected();
  });

  it("is ignored at the end of a swipe", async () => {
    const app = await renderTwoCars();
    fireEvent(getCard("Blue hatch"), "swipeableOpenStartDrag");

    await pressButton(app, "Blue hatch");

    expect(getCard("Family car")).toBeSelected();
  });
});

describe("Garage: deleting a car", () => {
  it("offers Delete only after a swipe", async () => {
    await renderTwoCars();

    expect(screen.queryByText("Delete")).not.toBeOnTheScreen();
  });

  it.each(["longPress", "accessibilityAction"])(
    "asks for confirmation on %s",
    async (eventName) => {
      await renderTwoCars();

      fireEvent(getCard("Blue hatch"), eventName);

      expect(screen.getByText("Delete Blue hatch?")).toBeOnTheScreen();
    },
  );

  it("keeps the car on Cancel", async () => {
    const app = await renderTwoCars();
    fireEvent(getCard("Blue hatch"), "longPress");

    await pressButton(app, "Cancel");

    expect(getCard("Blue hatch")).toBeOnTheScreen();
  });

  it("returns to the empty state after the last car", async () => {
    const app = await createConnectedApp();
    await renderGarage(app);
    fireEvent(getCard("Blue hatch"), "swipeableOpenStartDrag");

    await pressButton(app, "Delete Blue hatch");
    await pressButton(app, "Delete car");

    expect(screen.getByText("No car paired yet")).toBeOnTheScreen();
  });

  it("reports a failure", async () => {
    const app = await renderTwoCars();
    failKeyStoreMethod(app, "deleteKey");
    fireEvent(getCard("Blue hatch"), "longPress");

    await pressButton(app, "Delete car");

    expect(screen.getByText("Couldn’t save that")).toBeOnTheScreen();
  });
});

describe("Garage: Pair again", () => {
  it("lists the saved module under its car's name", async () => {
    const app = await renderUnpairedCar();

    await openScan(app, "Pair again: Blue hatch");

    expect(
      screen.getByRole("button", { name: /Module 4F2A/ }),
    ).toHaveTextContent(/Blue hatch/);
  });

  it("prefills the form", async () => {
    const app = await renderUnpairedCar();
    await openScan(app, "Pair again: Blue hatch");

    await pressButton(app, /Module 4F2A/);

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Blue hatch");
  });

  it("updates the same car with a replacement module", async () => {
    const app = await renderUnpairedCar();
    await openScan(app, "Pair again: Blue hatch");
    await pressButton(app, /Module 91C7/);

    await enterText(app, "Pairing code", app.secondModule.code);
    await pressButton(app, "Pair car");

    expect(app.services.vehicles.getVehicles()).toMatchObject([
      { id: app.vehicleId, moduleId: app.secondModule.id },
    ]);
  });
});
