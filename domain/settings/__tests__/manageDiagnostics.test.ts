import { describe, expect, it, vi } from "vitest";
import { createConnectedApp } from "@/test/createConnectedApp";
import { createTestEnvironment } from "@/test/createTestEnvironment";
import { runCommand } from "@/test/keyActions";
import { restartApp } from "@/test/launchApp";
import { throwStorageError } from "@/test/storageFaults";

async function createAppWithConsent() {
  const app = await createConnectedApp();
  await app.services.settings.updateSettings({ shareDiagnostics: true });
  return app;
}

describe("manageDiagnostics", () => {
  it("never starts the reporter while diagnostics are off", async () => {
    const environment = createTestEnvironment();
    const startReporting = vi.spyOn(
      environment.crashReporter,
      "startReporting",
    );

    const app = await createConnectedApp(environment);
    await app.services.settings.updateSettings({
      temperatureUnit: "fahrenheit",
    });
    await restartApp(app);

    expect(startReporting).not.toHaveBeenCalled();
  });

  it("starts the reporter when diagnostics are turned on", async () => {
    const { crashReporter, services } = await createConnectedApp();
    const startReporting = vi.spyOn(crashReporter, "startReporting");

    await services.settings.updateSettings({ shareDiagnostics: true });

    expect(startReporting).toHaveBeenCalledOnce();
  });

  it("starts the reporter once at a launch with stored consent", async () => {
    const app = await createAppWithConsent();
    const startReporting = vi.spyOn(app.crashReporter, "startReporting");

    await restartApp(app);

    expect(startReporting).toHaveBeenCalledOnce();
  });

  it("does not start the reporter when the consent cannot be read", async () => {
    const app = await createAppWithConsent();
    const startReporting = vi.spyOn(app.crashReporter, "startReporting");
    app.settingsStorage.onOperation = throwStorageError;

    await restartApp(app);

    expect(startReporting).not.toHaveBeenCalled();
  });

  it("does not restart the reporter when another setting changes", async () => {
    const { crashReporter, services } = await createAppWithConsent();
    const startReporting = vi.spyOn(crashReporter, "startReporting");

    await services.settings.updateSettings({ temperatureUnit: "fahrenheit" });

    expect(startReporting).not.toHaveBeenCalled();
  });

  it("stops the reporter as soon as diagnostics are turned off", async () => {
    const { crashReporter, services } = await createAppWithConsent();
    const stopReporting = vi.spyOn(crashReporter, "stopReporting");

    await services.settings.updateSettings({ shareDiagnostics: false });

    expect(stopReporting).toHaveBeenCalledOnce();
  });

  it("lists the car's current identifiers for redaction", async () => {
    const app = await createAppWithConsent();

    await app.services.vehicles.updateVehicle(app.vehicleId, {
      name: "Weekend tourer",
      plate: "AB12 CDE",
    });

    expect(app.crashReporter.getPrivateTexts?.()).toEqual([
      "Weekend tourer",
      app.simulatedModule.id,
      "AB12 CDE",
    ]);
  });

  it("lists no empty text for redaction", async () => {
    const { crashReporter } = await createAppWithConsent();

    const privateTexts = crashReporter.getPrivateTexts?.();

    expect(privateTexts).not.toContain("");
  });

  it("records the link status as a breadcrumb", async () => {
    const { crashReporter } = await createAppWithConsent();

    expect(crashReporter.breadcrumbs).toContain("link connected");
  });

  it("records a command's outcome as a breadcrumb", async () => {
    const app = await createAppWithConsent();

    await runCommand(app, "lock");

    expect(app.crashReporter.breadcrumbs).toContain("manual command lock: ok");
  });
});
