import { describe, expect, it, vi } from "vitest";
import { RSSI_TIMEOUT_MS } from "@/infrastructure/ble/BlePlxConnection";
import { createBlePlxFixture } from "@/test/ble/createBlePlxFixture";
import { EXCHANGE_MS } from "@/test/ble/createLinkDriver";
import { type FakeBleConfig, IOS } from "@/test/ble/FakeBleConfig";
import { BleErrorCode } from "@/test/ble/FakeBleError";

async function createConnectedFixture(config?: Partial<FakeBleConfig>) {
  const fixture = createBlePlxFixture({ ...IOS, ...config });
  return { ...fixture, connection: await fixture.openConnection() };
}

describe("BlePlxConnection", () => {
  it.each([127, 0])("discards an RSSI of %i", async (rssi) => {
    const fixture = await createConnectedFixture();
    fixture.simulatedLink.setRssi(fixture.moduleId, rssi);

    const read = fixture.connection.readRssi();

    expect(await fixture.completeOperation(read)).toBeNull();
  });

  it("resolves an unanswered RSSI read with null after the timeout", async () => {
    const { connection, clock } = await createConnectedFixture({
      isRssiUnanswered: true,
    });

    const read = connection.readRssi();
    await clock.advanceTime(RSSI_TIMEOUT_MS);

    expect(await read).toBeNull();
  });

  it("reads RSSI again after an unanswered read", async () => {
    const { connection, clock, manager, completeOperation } =
      await createConnectedFixture({ isRssiUnanswered: true });
    void connection.readRssi();
    await clock.advanceTime(RSSI_TIMEOUT_MS);

    manager.config.isRssiUnanswered = false;

    expect(await completeOperation(connection.readRssi())).toBe(-55);
  });

  it("treats a failed subscription as link loss", async () => {
    const { connection, recordValues } = await createConnectedFixture({
      errorCodes: { monitor: BleErrorCode.CharacteristicNotifyChangeFailed },
    });
    const listener = vi.fn();
    connection.onDisconnect(listener);

    await recordValues(connection);

    expect(listener).toHaveBeenCalledOnce();
  });

  it("rejects a refused write with writeFailed", async () => {
    const { connection } = await createConnectedFixture({
      errorCodes: { write: BleErrorCode.CharacteristicWriteFailed },
    });

    const write = connection.writeCharacteristic("command", Uint8Array.of(1));

    await expect(write).rejects.toMatchObject({ code: "writeFailed" });
  });

  it("releases its native resources when closed", async () => {
    const { connection, manager, clock, recordValues } =
      await createConnectedFixture();
    await recordValues(connection);

    connection.closeConnection();
    await clock.advanceTime(EXCHANGE_MS);

    expect(manager.resourceCount).toBe(0);
  });
});
