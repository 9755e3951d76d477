import { SECOND_MS } from "@/core/durations";
import { encodeBase64 } from "@/core/encoding";
import { encodeJson, type JsonObject, parseJsonObject } from "@/core/json";
import type { ModuleConnection } from "@/domain/ports/ModuleLink";
import {
  decryptFrame,
  encryptFrame,
  isFrame,
  parseChallenge,
} from "@/domain/protocol/frames";
import { EXCHANGE_MS } from "@/test/ble/createLinkDriver";
import {
  createRadioFixture,
  type RadioFixture,
} from "@/test/ble/createRadioFixture";

const FRAME_KEY = new Uint8Array(32).fill(7);
export const SYNC_ID = encodeBase64(new Uint8Array(12).fill(3));

/** A phone with no rules of its own, so that a test can send the module any frame at any time. */
export class ProtocolClient {
  private lastSeq = 0;

  private constructor(
    private readonly fixture: RadioFixture,
    readonly connection: ModuleConnection,
    /** Every value notified on Status. */
    readonly values: Uint8Array[],
    private readonly key: Uint8Array,
  ) {}

  /** Connects, subscribes to Status and waits for the first challenge. */
  static async connectClient(
    fixture: RadioFixture,
    key: Uint8Array = FRAME_KEY,
  ): Promise<ProtocolClient> {
    const connection = await fixture.openConnection();
    const values = await fixture.recordValues(connection);
    return new ProtocolClient(fixture, connection, values, key);
  }

  sendSync(args: JsonObject = {}, overrides: JsonObject = {}) {
    const challenge = this.values.map(parseChallenge).find(Boolean);
    if (!challenge) throw new Error("sendSync called before a challenge");
    return this.sendCommand(
      "sync",
      {
        challenge: encodeBase64(challenge),
        id: SYNC_ID,
        autoLock: false,
        ...args,
      },
      overrides,
    );
  }

  /** Uses the next `seq` and the current `ts`, unless `overrides` sets them. */
  sendCommand(cmd: string, args: JsonObject = {}, overrides: JsonObject = {}) {
    this.lastSeq += 1;
    const ts = Math.floor(this.fixture.clock.getWallTimeMs() / SECOND_MS);
    return this.writeValue(
      this.encryptMessage({ seq: this.lastSeq, cmd, args, ts, ...overrides }),
    );
  }

  encryptMessage(message: object): Uint8Array {
    return encryptFrame(this.fixture.crypto, this.key, encodeJson(message));
  }

  /** Resolves with the messages that the module sends in response. */
  async writeValue(value: Uint8Array) {
    const [messages] = await Promise.all([
      this.collectMessages(EXCHANGE_MS),
      this.connection.writeCharacteristic("command", value),
    ]);
    return messages;
  }

  /** Resolves with the messages of the next `durationMs`; null stands for a failed tag. */
  async collectMessages(durationMs: number): Promise<(JsonObject | null)[]> {
    const startIndex = this.values.length;
    await this.fixture.clock.advanceTime(durationMs);
    return this.values
      .slice(startIndex)
      .filter(isFrame)
      .map((frame) => {
        const plaintext = decryptFrame(this.fixture.crypto, this.key, frame);
        return plaintext && parseJsonObject(plaintext);
      });
  }
}

/** A module that holds `FRAME_KEY`, with a client that has received its challenge. */
export async function createSubscribedFixture(fixture = createRadioFixture()) {
  fixture.simulatedModule.installKey(FRAME_KEY);
  return { ...fixture, client: await ProtocolClient.connectClient(fixture) };
}

/** The `sync` has `seq` 1. */
export async function createSyncedFixture(syncArgs?: JsonObject) {
  const fixture = await createSubscribedFixture();
  await fixture.client.sendSync(syncArgs);
  return fixture;
}
