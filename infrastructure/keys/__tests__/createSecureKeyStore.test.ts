import { describe, expect, it, vi } from "vitest";
import { createSecureKeyStore } from "@/infrastructure/keys/createSecureKeyStore";

const KEY = Uint8Array.from({ length: 32 }, (_, index) => index * 8);

function createFixture() {
  const entries = new Map<string, string>();
  const secureStore = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: vi.fn(async (name: string) => entries.get(name) ?? null),
    setItemAsync: vi.fn(
      async (name: string, value: string, _options?: object) => {
        entries.set(name, value);
      },
    ),
    deleteItemAsync: vi.fn(async (name: string) => {
      entries.delete(name);
    }),
  };
  return { entries, secureStore, keyStore: createSecureKeyStore(secureStore) };
}

describe("createSecureKeyStore", () => {
  it("reads a key that an earlier process wrote", async () => {
    const { keyStore, secureStore } = createFixture();

    await keyStore.writeKey("car-1", KEY);

    expect(await createSecureKeyStore(secureStore).readKey("car-1")).toEqual(
      KEY,
    );
  });

  it("writes every entry so that it is readable with the phone locked", async () => {
    const { keyStore, secureStore } = createFixture();
    const expectedOptions = {
      keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    };

    await keyStore.writeKey("car-1", KEY);

    expect(
      secureStore.setItemAsync.mock.calls.map(([, , options]) => options),
    ).toEqual([expectedOptions, expectedOptions]);
  });

  it("returns null for a deleted key", async () => {
    const { keyStore } = createFixture();
    await keyStore.writeKey("car-1", KEY);

    await keyStore.deleteKey("car-1");

    expect(await keyStore.readKey("car-1")).toBeNull();
  });

  it("does not report a failed read as a missing key", async () => {
    const { keyStore, secureStore } = createFixture();

    secureStore.getItemAsync.mockRejectedValueOnce(
      new Error("keychain unavailable"),
    );

    await expect(keyStore.readKey("car-1")).rejects.toThrow(
      "keychain unavailable",
    );
  });

  it("keeps the index exact under concurrent calls", async () => {
    const { keyStore } = createFixture();

    await Promise.all([
      keyStore.writeKey("car-1", KEY),
      keyStore.writeKey("car-2", KEY),
      keyStore.writeKey("car-2", KEY),
      keyStore.writeKey("car-3", KEY),
      keyStore.deleteKey("car-1"),
    ]);

    expect(await keyStore.listKeyRefs()).toEqual(["car-2", "car-3"]);
  });

  it("stores no key that it could not index", async () => {
    const { keyStore, secureStore, entries } = createFixture();
    secureStore.getItemAsync.mockRejectedValueOnce(
      new Error("keychain unavailable"),
    );

    await expect(keyStore.writeKey("car-1", KEY)).rejects.toThrow();

    expect(entries.size).toBe(0);
  });

  it("still lists a key whose deletion failed", async () => {
    const { keyStore, secureStore } = createFixture();
    await keyStore.writeKey("car-1", KEY);
    secureStore.deleteItemAsync.mockRejectedValueOnce(
      new Error("keychain unavailable"),
    );

    await expect(keyStore.deleteKey("car-1")).rejects.toThrow();

    expect(await keyStore.listKeyRefs()).toEqual(["car-1"]);
  });

  it("does not index an invalid keyRef", async () => {
    const { keyStore } = createFixture();

    await expect(keyStore.writeKey("AA:BB", KEY)).rejects.toThrow(RangeError);

    expect(await keyStore.listKeyRefs()).toEqual([]);
  });
});
