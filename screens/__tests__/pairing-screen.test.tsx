import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { LOCKOUT_MS } from "@/domain/pairing/PairingChannel";
import type { TestApp } from "@/test/launchApp";
import { enterText, openScan, renderEmptyGarage } from "@/test/pairing-actions";
import { advanceApp } from "@/test/render-app";
import { pressButton } from "@/test/screen-actions";

const WRONG_CODE = "000000";

/** The form of the first module, with the name filled in. */
async function renderForm(name = "Blue hatch"): Promise<TestApp> {
  const app = await renderEmptyGarage();
  await openScan(app, "Add car");
  await pressButton(app, /Module 4F2A/);
  await enterText(app, "Name", name);
  return app;
}

async function submitCode(
  app: TestApp,
  code = app.simulatedModule.code,
): Promise<void> {
  await enterText(app, "Pairing code", code);
  await pressButton(app, "Pair car");
}

async function renderLockout(): Promise<TestApp> {
  const app = await renderForm();
  for (const code of ["111111", "222222", "333333"])
    await submitCode(app, code);
  return app;
}

/** An attempt that is waiting for a module that is out of range. */
async function renderPendingAttempt(): Promise<TestApp> {
  const app = await renderForm();
  app.link.setInRange(app.simulatedModule.id, false);
  await submitCode(app);
  return app;
}

async function leaveForm(app: TestApp): Promise<void> {
  await pressButton(app, "Back");
  await pressButton(app, "Stop pairing");
}

describe("Pairing: success", () => {
  it("opens Home for the first car without a navigation warning", async () => {
    const app = await renderForm();
    const consoleError = jest.spyOn(console, "error");

    await submitCode(app);

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
    expect(consoleError).not.toHaveBeenCalled();
  });

  it("saves the entered details", async () => {
    const app = await renderForm(" 青い車 ");
    fireEvent.press(screen.getByRole("radio", { name: "Hybrid" }));
    await enterText(app, "Plate (optional)", "AB12 CDE");

    await submitCode(app);

    expect(app.services.vehicles.getVehicles()).toMatchObject([
      { name: "青い車", fuelType: "hybrid", plate: "AB12 CDE" },
    ]);
  });

  it("accepts a pasted code with a separator", async () => {
    const app = await renderForm();

    await submitCode(app, app.simulatedModule.code.replace(/\d{3}/, "$&-"));

    expect(app.services.vehicles.getVehicles()).toHaveLength(1);
  });
});

describe("Pairing: invalid fields", () => {
  it("shows no error while the code is being typed", async () => {
    const app = await renderForm("");

    await enterText(app, "Pairing code", "12");

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  it("rejects an incomplete code", async () => {
    const app = await renderForm();

    await submitCode(app, "123");

    expect(screen.getByText("Enter all 6 digits.")).toBeOnTheScreen();
  });

  it("rejects a blank name", async () => {
    const app = await renderForm(" ");

    await submitCode(app);

    expect(screen.getByText("Give your car a name.")).toBeOnTheScreen();
  });

  it("flags a name that is too long as it is typed", async () => {
    await renderForm("a".repeat(31));

    expect(screen.getByText("Use 30 characters or fewer.")).toBeOnTheScreen();
  });
});

describe("Pairing: failures", () => {
  it("shows the tries left after a wrong code", async () => {
    const app = await renderForm();

    await submitCode(app, WRONG_CODE);

    expect(screen.getByRole("alert")).toHaveTextContent(
      /Code incorrect\s*2 tries left/,
    );
  });

  it("spends one try on a double tap", async () => {
    const app = await renderForm();
    await enterText(app, "Pairing code", WRONG_CODE);

    fireEvent.press(screen.getByRole("button", { name: "Pair car" }));
    await pressButton(app, "Pair car");

    expect(app.simulatedModule.store.getState().failedAttemptCount).toBe(1);
  });

  it("explains that the ignition is off", async () => {
    const app = await renderForm();
    app.simulatedModule.updateCar({ ignitionOn: false });

    await submitCode(app);

    expect(screen.getByText("The ignition is off")).toBeOnTheScreen();
  });

  it("scrolls to the top, where the failure is shown", async () => {
    const app = await renderForm();
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await submitCode(app, WRONG_CODE);

    expect(scrollTo).toHaveBeenCalledWith({ y: 0 });
  });

  it("keeps the typed values", async () => {
    const app = await renderForm();

    await submitCode(app, WRONG_CODE);

    expect(screen.getByLabelText("Pairing code")).toHaveDisplayValue(
      WRONG_CODE,
    );
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Blue hatch");
  });

  it("offers a fix while Bluetooth is off", async () => {
    const app = await renderForm();
    act(() => app.link.setBluetoothState("off"));
    await submitCode(app);

    await pressButton(app, "Fix");

    expect(app.phone.store.getState().openedSettingsPages).toEqual([
      "bluetooth",
    ]);
  });
});

describe("Pairing: lockout", () => {
  it("counts down on the disabled button", async () => {
    const app = await renderLockout();

    await advanceApp(app, 2000);

    expect(
      screen.getByRole("button", { name: "Try again in 0:58" }),
    ).toBeDisabled();
  });

  it("is still shown on a second visit", async () => {
    const app = await renderLockout();
    await leaveForm(app);

    await pressButton(app, /Module 4F2A/);

    expect(screen.getByText("Too many wrong codes")).toBeOnTheScreen();
  });

  it("ends after 60 s", async () => {
    const app = await renderLockout();

    await advanceApp(app, LOCKOUT_MS);

    expect(screen.getByRole("button", { name: "Pair car" })).toBeEnabled();
  });
});

describe("Pairing: in progress", () => {
  it("shows a busy button", async () => {
    await renderPendingAttempt();

    expect(screen.getByRole("button", { name: "Pairing…" })).toBeBusy();
  });

  it("is cancelled by leaving", async () => {
    const app = await renderPendingAttempt();

    await leaveForm(app);
    app.link.setInRange(app.simulatedModule.id, true);
    await advanceApp(app);

    expect(app.services.vehicles.getVehicles()).toEqual([]);
  });
});

describe("Pairing: leaving", () => {
  it("keeps the typed text if the owner decides to stay", async () => {
    const app = await renderForm();
    await pressButton(app, "Back");

    await pressButton(app, "Keep going");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Blue hatch");
  });

  it("asks no question if nothing was typed", async () => {
    const app = await renderForm("");

    await pressButton(app, "Back");

    expect(screen.getByText("Looking for your car")).toBeOnTheScreen();
  });
});
