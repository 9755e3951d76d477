import { describe, expect, it } from "vitest";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings/Settings";
import { SettingsService } from "@/domain/settings/SettingsService";
import { InMemorySettingsStorage } from "@/test/InMemorySettingsStorage";
import { throwStorageError } from "@/test/storageFaults";

function createService(storedSettings?: Partial<Settings>) {
  const storage = new InMemorySettingsStorage();
  if (storedSettings) storage.json = JSON.stringify(storedSettings);
  return { storage, settings: new SettingsService(storage) };
}

async function loadAfterRestart(storage: InMemorySettingsStorage) {
  const settings = new SettingsService(storage);
  await settings.loadSettings();
  return settings.store.getState();
}

describe("SettingsService", () => {
  it("loads the defaults on a fresh install", async () => {
    const { settings } = createService();

    await settings.loadSettings();

    expect(settings.store.getState()).toEqual({
      ...DEFAULT_SETTINGS,
      loadStatus: "loaded",
    });
  });

  it.each<Partial<Settings>>([
    { hasCompletedOnboarding: true },
    { notificationsEnabled: false },
    { temperatureUnit: "fahrenheit" },
    { confirmEngineStart: true },
    { shareDiagnostics: true },
  ])("keeps %j across a restart", async (changes) => {
    const { settings, storage } = createService();

    await settings.updateSettings(changes);

    expect(await loadAfterRestart(storage)).toMatchObject(changes);
  });

  it("keeps both of two concurrent updates", async () => {
    const { settings, storage } = createService();

    await Promise.all([
      settings.updateSettings({ temperatureUnit: "fahrenheit" }),
      settings.updateSettings({ shareDiagnostics: true }),
    ]);

    expect(await loadAfterRestart(storage)).toMatchObject({
      temperatureUnit: "fahrenheit",
      shareDiagnostics: true,
    });
  });

  it("keeps the stored fields when an update precedes the load", async () => {
    const { settings, storage } = createService({ confirmEngineStart: true });

    await settings.updateSettings({ temperatureUnit: "fahrenheit" });

    expect((await loadAfterRestart(storage)).confirmEngineStart).toBe(true);
  });

  it("changes nothing when the write fails", async () => {
    const { settings, storage } = createService();
    await settings.loadSettings();
    storage.onOperation = throwStorageError;

    const update = settings.updateSettings({ temperatureUnit: "fahrenheit" });

    await expect(update).rejects.toThrow();
    expect(settings.store.getState().temperatureUnit).toBe("celsius");
  });

  it("reports a failed read in loadStatus", async () => {
    const { settings, storage } = createService();
    storage.onOperation = throwStorageError;

    await settings.loadSettings();

    expect(settings.store.getState().loadStatus).toBe("failed");
  });

  it("reads again after a failed read", async () => {
    const { settings, storage } = createService({ confirmEngineStart: true });
    storage.onOperation = throwStorageError;
    await settings.loadSettings();
    storage.onOperation = null;

    await settings.loadSettings();

    expect(settings.store.getState().confirmEngineStart).toBe(true);
  });

  it("does not overwrite settings that it cannot read", async () => {
    const { settings, storage } = createService({ confirmEngineStart: true });
    storage.onOperation = (method) => {
      if (method === "readSettingsJson") throwStorageError();
    };

    const update = settings.updateSettings({ temperatureUnit: "fahrenheit" });

    await expect(update).rejects.toThrow();
    expect(storage.json).toBe('{"confirmEngineStart":true}');
  });
});
