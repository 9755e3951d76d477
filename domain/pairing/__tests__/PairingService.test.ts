import { describe, expect, it, vi } from "vitest";
import {
  createFailedResult,
  interruptStep,
  PAIRING_STEPS,
  pairModule,
  replaceMessage,
  WRONG_CODE,
} from "@/domain/pairing/__tests__/pairingFixture";
import { LOCKOUT_MS } from "@/domain/pairing/PairingChannel";
import { LinkError } from "@/domain/ports/ModuleLink";
import { createConnectedApp } from "@/test/createConnectedApp";
import {
  launchApp,
  restartApp,
  SETTLE_MS,
  type TestApp,
} from "@/test/launchApp";

async function enterThreeWrongCodes(app: TestApp) {
  await pairModule(app, { code: WRONG_CODE });
  await pairModule(app, { code: WRONG_CODE });
  return pairModule(app, { code: WRONG_CODE });
}

describe("PairingService: the code", () => {
  it("connects to the car after the correct code", async () => {
    const app = await launchApp();

    await pairModule(app);
    await app.clock.advanceTime(SETTLE_MS);

    expect(app.services.connection.store.getState().status).toBe("connected");
  });

  it("reports the remaining attempts after a wrong code", async () => {
    const app = await launchApp();

    const result = await pairModule(app, { code: WRONG_CODE });

    expect(result).toEqual(
      createFailedResult({ reason: "wrongCode", remainingAttempts: 2 }),
    );
  });

  it("reports that the ignition is off", async () => {
    const app = await launchApp();
    app.simulatedModule.updateCar({ ignitionOn: false });

    const result = await pairModule(app);

    expect(result).toEqual(createFailedResult({ reason: "ignitionOff" }));
  });
});

describe("PairingService: the lockout", () => {
  it("lasts 60 s from the third wrong code", async () => {
    const app = await launchApp();

    const result = await enterThreeWrongCodes(app);

    expect(result).toEqual(
      createFailedResult({ reason: "lockedOut", retryAfterMs: 60_000 }),
    );
  });

  it("counts down", async () => {
    const app = await launchApp();
    await enterThreeWrongCodes(app);

    await app.clock.advanceTime(20_000);

    expect(
      app.services.pairing.getLockoutRemainingMs(app.simulatedModule.id),
    ).toBe(40_000);
  });

  it("does not apply to another module", async () => {
    const app = await launchApp();

    await enterThreeWrongCodes(app);

    expect(
      app.services.pairing.getLockoutRemainingMs(app.secondModule.id),
    ).toBe(0);
  });

  it("refuses the correct code even after a restart", async () => {
    const app = await launchApp();
    await enterThreeWrongCodes(app);

    const result = await pairModule(await restartApp(app));

    expect(result).toMatchObject({ failure: { reason: "lockedOut" } });
  });

  it("accepts the correct code once it has ended", async () => {
    const app = await launchApp();
    await enterThreeWrongCodes(app);
    await app.clock.advanceTime(LOCKOUT_MS);

    const result = await pairModule(app);

    expect(result.isPaired).toBe(true);
  });

  it.each([86_400, undefined])(
    "lasts 60 s if retryAfterSeconds is %s",
    async (retryAfterSeconds) => {
      const app = await launchApp();
      replaceMessage(app, "module hello", {
        t: "error",
        err: "LOCKED_OUT",
        retryAfterSeconds,
      });

      const result = await pairModule(app);

      expect(result).toMatchObject({ failure: { retryAfterMs: 60_000 } });
    },
  );
});

describe("PairingService: the connection", () => {
  it("times out if the module is out of range", async () => {
    const app = await launchApp();
    app.link.setInRange(app.simulatedModule.id, false);

    const result = await pairModule(app);

    expect(result).toEqual(createFailedResult({ reason: "timeout" }));
  });

  it.each([
    ["bluetoothOff", "bluetoothUnavailable"],
    ["unauthorised", "bluetoothUnavailable"],
    ["unsupported", "unsupportedLink"],
    ["wrongModule", "untrustedModule"],
    ["connectionFailed", "linkLost"],
  ] as const)("reports the link error %s as %s", async (code, reason) => {
    const app = await launchApp();
    vi.spyOn(app.link, "connectModule").mockRejectedValue(new LinkError(code));

    const result = await pairModule(app);

    expect(result).toEqual(createFailedResult({ reason }));
  });

  it("is retried after a transient failure", async () => {
    const app = await launchApp();
    vi.spyOn(app.link, "connectModule").mockRejectedValueOnce(
      new LinkError("connectionFailed"),
    );

    const result = await pairModule(app);

    expect(result.isPaired).toBe(true);
  });

  it("is closed after a failed attempt", async () => {
    const app = await launchApp();

    await pairModule(app, { code: WRONG_CODE });

    expect(app.simulatedModule.activityStore.getState().isConnected).toBe(
      false,
    );
  });

  it("returns to the active car after a failed attempt on another module", async () => {
    const app = await createConnectedApp();

    await pairModule(app, { moduleId: app.secondModule.id, code: WRONG_CODE });
    await app.clock.advanceTime(SETTLE_MS);

    expect(app.simulatedModule.activityStore.getState().isSynced).toBe(true);
  });

  it("can be cancelled before it is established", async () => {
    const app = await launchApp();
    const controller = new AbortController();
    app.link.setInRange(app.simulatedModule.id, false);
    app.clock.scheduleTask(1000, () => controller.abort());

    const result = await pairModule(app, {}, controller.signal);

    expect(result).toEqual(createFailedResult({ reason: "cancelled" }));
  });

  it.each(PAIRING_STEPS)(
    "is closed at once if cancelled at the %s",
    async (step) => {
      const app = await launchApp();
      const controller = new AbortController();
      interruptStep(app, step, () => controller.abort());
      const startMs = app.clock.getMonotonicTimeMs();

      await pairModule(app, {}, controller.signal);

      expect(app.clock.getMonotonicTimeMs() - startMs).toBeLessThan(SETTLE_MS);
      expect(app.simulatedModule.activityStore.getState().isConnected).toBe(
        false,
      );
    },
  );
});
