import { describe, expect, it } from "vitest";
import { encodeBase64, encodeUtf8 } from "@/core/encoding";
import {
  createFailedResult,
  dropLinkAtStep,
  interceptStep,
  PAIRING_STEPS,
  pairModule,
  replaceMessage,
} from "@/domain/pairing/__tests__/pairingFixture";
import { PAIRING_STEP_TIMEOUT_MS } from "@/domain/pairing/PairingChannel";
import { launchApp } from "@/test/launchApp";

const UNTRUSTED_RESULT = createFailedResult({ reason: "untrustedModule" });
const OFF_CURVE_POINT = Uint8Array.of(4, ...new Uint8Array(64).fill(1));

describe("negotiateFrameKey", () => {
  it("agrees the same key as the module", async () => {
    const app = await launchApp();

    await pairModule(app);

    expect([...app.keyStore.keys.values()].map(encodeBase64)).toEqual([
      app.simulatedModule.store.getState().key,
    ]);
  });

  it("uses a new private key even if the module repeats its session id", async () => {
    const app = await launchApp();
    const hello = encodeUtf8(
      `{"t":"hello","sid":"${encodeBase64(new Uint8Array(16))}"}`,
    );
    const phoneKeys = new Set<string>();
    app.link.setInterceptor(({ direction, value }) => {
      if (direction === "toPhone") return [{ value: hello }];
      phoneKeys.add(encodeBase64(value));
      return [];
    });

    await pairModule(app);
    await pairModule(app);

    expect(phoneKeys.size).toBe(2);
  });

  it("writes nothing before the module's hello", async () => {
    const app = await launchApp();
    const directions = new Set<string>();
    app.link.setInterceptor(({ direction }) => {
      directions.add(direction);
      return [];
    });

    await pairModule(app);

    expect([...directions]).toEqual(["toPhone"]);
  });

  it("ignores a repeated hello that arrives after its key was sent", async () => {
    const app = await launchApp();
    interceptStep(app, "module hello", (packet) => [
      packet,
      { ...packet, delayMs: 5 },
    ]);

    const result = await pairModule(app);

    expect(result.isPaired).toBe(true);
  });

  it.each(["not json", '{"t":"future"}', '{"t":"key","pub":"AAAA"}'])(
    "ignores the value %s",
    async (text) => {
      const app = await launchApp();
      interceptStep(app, "module key", (packet) => [
        { value: encodeUtf8(text) },
        packet,
      ]);

      const result = await pairModule(app);

      expect(result.isPaired).toBe(true);
    },
  );

  it("aborts when its own public key is reflected", async () => {
    const app = await launchApp();
    interceptStep(app, "phone key", (phonePacket) => {
      interceptStep(app, "module key", () => [phonePacket]);
      return [phonePacket];
    });

    const result = await pairModule(app);

    expect(result).toEqual(UNTRUSTED_RESULT);
  });

  it("aborts on a public key that is not on the curve", async () => {
    const app = await launchApp();
    replaceMessage(app, "module key", { t: "key", pub: OFF_CURVE_POINT });

    const result = await pairModule(app);

    expect(result).toEqual(UNTRUSTED_RESULT);
  });

  it("aborts on a wrong module MAC", async () => {
    const app = await launchApp();
    replaceMessage(app, "module confirm", {
      t: "confirm",
      mac: new Uint8Array(32),
    });

    const result = await pairModule(app);

    expect(result).toEqual(UNTRUSTED_RESULT);
  });

  it("aborts when its own MAC is reflected", async () => {
    const app = await launchApp();
    interceptStep(app, "phone confirm", (phonePacket) => {
      interceptStep(app, "module confirm", () => [phonePacket]);
      return [phonePacket];
    });

    const result = await pairModule(app);

    expect(result).toEqual(UNTRUSTED_RESULT);
  });

  it("aborts on an unknown error code", async () => {
    const app = await launchApp();
    replaceMessage(app, "module key", { t: "error", err: "FUTURE_ERROR" });

    const result = await pairModule(app);

    expect(result).toEqual(UNTRUSTED_RESULT);
  });

  it("writes no key before the module's MAC is verified", async () => {
    const app = await launchApp();
    const keyStoreCalls: string[] = [];
    app.keyStore.onOperation = (method) => keyStoreCalls.push(method);
    interceptStep(app, "module confirm", () => []);

    await pairModule(app);

    expect(keyStoreCalls).not.toContain("writeKey");
  });

  it.each(PAIRING_STEPS)("times out if the %s is 5 s late", async (step) => {
    const app = await launchApp();
    interceptStep(app, step, (packet) => [
      { ...packet, delayMs: PAIRING_STEP_TIMEOUT_MS },
    ]);

    const result = await pairModule(app);

    expect(result).toEqual(createFailedResult({ reason: "timeout" }));
  });

  it.each(PAIRING_STEPS)("succeeds if the %s is 4.9 s late", async (step) => {
    const app = await launchApp();
    interceptStep(app, step, (packet) => [{ ...packet, delayMs: 4900 }]);

    const result = await pairModule(app);

    expect(result.isPaired).toBe(true);
  });

  it.each(PAIRING_STEPS)("reports a link lost at the %s", async (step) => {
    const app = await launchApp();
    dropLinkAtStep(app, step);

    const result = await pairModule(app);

    expect(result).toEqual(createFailedResult({ reason: "linkLost" }));
  });
});
