import { describe, expect, it, vi } from "vitest";
import type { AuthenticationResult } from "@/domain/ports/Authenticator";
import { createConnectedApp } from "@/test/createConnectedApp";
import { getLinkStatus, interruptLink, runCommand } from "@/test/keyActions";
import { restartApp, type TestApp } from "@/test/launchApp";
import { throwStorageError } from "@/test/storageFaults";

/** An app with "Confirm engine start" on, whose prompts end with `authenticationResult`. */
async function createProtectedApp(authenticationResult: AuthenticationResult) {
  const app = await createConnectedApp();
  await app.services.startConfirmation.setConfirmationEnabled(true);
  app.phone.store.setState({ authenticationResult });
  return app;
}

function spyOnPrompt({ phone }: TestApp) {
  return vi.spyOn(phone.adapters.authenticator, "authenticateOwner");
}

function isConfirmationEnabled({ services }: TestApp): boolean {
  return services.settings.store.getState().confirmEngineStart;
}

describe("confirming start", () => {
  it("does not prompt by default", async () => {
    const app = await createConnectedApp();
    const authenticateOwner = spyOnPrompt(app);

    await runCommand(app, "start");

    expect(authenticateOwner).not.toHaveBeenCalled();
  });

  it("sends start after a confirmed prompt", async () => {
    const app = await createProtectedApp("confirmed");

    await runCommand(app, "start");

    expect(app.simulatedModule.receivedCommands).toEqual(["start"]);
  });

  it.each([
    ["cancelled", "cancelled"],
    ["failed", "confirmationFailed"],
    ["unavailable", "confirmationUnavailable"],
  ] as const)(
    "sends no start when the prompt is %s",
    async (promptResult, reason) => {
      const app = await createProtectedApp(promptResult);

      const result = await runCommand(app, "start");

      expect(result).toEqual({ status: "notSent", reason });
      expect(app.simulatedModule.receivedCommands).toEqual([]);
    },
  );

  it("still prompts after a restart", async () => {
    const app = await restartApp(await createProtectedApp("cancelled"));

    const result = await runCommand(app, "start");

    expect(result).toEqual({ status: "notSent", reason: "cancelled" });
  });

  it("prompts again for each start", async () => {
    const app = await createProtectedApp("confirmed");
    const authenticateOwner = spyOnPrompt(app);

    await runCommand(app, "start");
    await runCommand(app, "start");

    expect(authenticateOwner).toHaveBeenCalledTimes(2);
  });

  it("ignores a second start while the prompt is open", async () => {
    const app = await createProtectedApp("confirmed");
    spyOnPrompt(app).mockReturnValue(new Promise(() => {}));
    void app.services.commands.sendCommand("start");

    const result = await runCommand(app, "start");

    expect(result).toEqual({ status: "notSent", reason: "busy" });
  });

  it("sends no start on a connection made after the prompt opened", async () => {
    const app = await createProtectedApp("confirmed");
    spyOnPrompt(app).mockImplementation(async () => {
      await interruptLink(app);
      return "confirmed";
    });

    const result = await app.services.commands.sendCommand("start");

    expect(result).toEqual({ status: "notSent", reason: "notConnected" });
    expect(getLinkStatus(app)).toBe("connected");
  });

  it("does not prompt for stop", async () => {
    const app = await createProtectedApp("cancelled");

    await runCommand(app, "stop");

    expect(app.simulatedModule.receivedCommands).toEqual(["stop"]);
  });
});

describe("confirming start with unreadable settings", () => {
  async function createAppWithUnreadableSettings(
    authenticationResult: AuthenticationResult,
  ) {
    const app = await createProtectedApp(authenticationResult);
    app.settingsStorage.onOperation = throwStorageError;
    return restartApp(app);
  }

  it("prompts on a phone with a passcode", async () => {
    const app = await createAppWithUnreadableSettings("cancelled");

    const result = await runCommand(app, "start");

    expect(result).toEqual({ status: "notSent", reason: "cancelled" });
  });

  it("sends start on a phone without a passcode", async () => {
    const app = await createAppWithUnreadableSettings("unavailable");

    const result = await runCommand(app, "start");

    expect(result).toEqual({ status: "ok" });
  });
});

describe("setConfirmationEnabled", () => {
  it("stays off on a phone without a passcode", async () => {
    const app = await createConnectedApp();
    app.phone.store.setState({ authenticationResult: "unavailable" });

    const result =
      await app.services.startConfirmation.setConfirmationEnabled(true);

    expect(result).toBe("unavailable");
    expect(isConfirmationEnabled(app)).toBe(false);
  });

  it("turns off after a confirmed prompt", async () => {
    const app = await createProtectedApp("confirmed");

    await app.services.startConfirmation.setConfirmationEnabled(false);

    expect(isConfirmationEnabled(app)).toBe(false);
  });

  it.each(["cancelled", "failed"] as const)(
    "stays on after a %s prompt",
    async (promptResult) => {
      const app = await createProtectedApp(promptResult);

      const result =
        await app.services.startConfirmation.setConfirmationEnabled(false);

      expect(result).toBe(promptResult);
      expect(isConfirmationEnabled(app)).toBe(true);
    },
  );

  it("turns off once the phone's passcode has been removed", async () => {
    const app = await createProtectedApp("unavailable");

    await app.services.startConfirmation.setConfirmationEnabled(false);

    expect(isConfirmationEnabled(app)).toBe(false);
  });

  it("stays on when the prompt is unavailable despite a passcode", async () => {
    const app = await createProtectedApp("confirmed");
    spyOnPrompt(app).mockResolvedValue("unavailable");

    await app.services.startConfirmation.setConfirmationEnabled(false);

    expect(isConfirmationEnabled(app)).toBe(true);
  });

  it("rejects when the setting cannot be saved", async () => {
    const app = await createConnectedApp();
    app.settingsStorage.onOperation = throwStorageError;

    const update = app.services.startConfirmation.setConfirmationEnabled(true);

    await expect(update).rejects.toThrow("disk I/O error");
  });
});
