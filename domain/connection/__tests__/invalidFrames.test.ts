import { describe, expect, it, vi } from "vitest";
import { MINUTE_MS } from "@/core/durations";
import { corruptValue } from "@/dev/module/corruptValue";
import { STATE_INTERVAL_MS } from "@/dev/module/SecureSession";
import {
  type ConnectedApp,
  createConnectedApp,
} from "@/test/createConnectedApp";
import { getLinkStatus, runCommand } from "@/test/keyActions";
import { restartApp, SETTLE_MS, type TestApp } from "@/test/launchApp";
import { interceptFrames } from "@/test/linkTraffic";

function spyOnEvents({ services }: TestApp) {
  const listeners = {
    stateReported: vi.fn(),
    eventReported: vi.fn(),
    tagFailed: vi.fn(),
    disconnected: vi.fn(),
  };
  for (const [name, listener] of Object.entries(listeners))
    services.connection.events.on(name as keyof typeof listeners, listener);
  return listeners;
}

/** Replaces the next periodic state frame, and returns the names of the events that follow. */
async function replaceStateFrame(
  app: TestApp,
  transformFrame: (frame: Uint8Array) => Uint8Array,
): Promise<string[]> {
  const listeners = spyOnEvents(app);
  interceptFrames(app, "toPhone", ({ value }) => [
    { value: transformFrame(value) },
  ]);
  await app.clock.advanceTime(STATE_INTERVAL_MS);
  app.link.setInterceptor(null);
  return Object.entries(listeners).flatMap(([name, listener]) =>
    listener.mock.calls.map(() => name),
  );
}

/** Returns the reply to a `lock`, and the state frame that follows it. */
async function captureLockFrames(app: ConnectedApp) {
  const frames: Uint8Array[] = [];
  interceptFrames(app, "toPhone", (packet) => {
    frames.push(packet.value);
    return [packet];
  });
  await runCommand(app, "lock");
  return { replyFrame: frames[0], stateFrame: frames[1] };
}

describe("a damaged frame", () => {
  it.each<[string, (frame: Uint8Array) => Uint8Array]>([
    ["a changed nonce", (frame) => corruptValue(frame, 1)],
    ["changed ciphertext", (frame) => corruptValue(frame, 20)],
    ["a changed tag", (frame) => corruptValue(frame)],
    ["its last byte missing", (frame) => frame.slice(0, -1)],
  ])("with %s is published only as a failed tag", async (_, damageFrame) => {
    const app = await createConnectedApp();

    const eventNames = await replaceStateFrame(app, damageFrame);

    expect(eventNames).toEqual(["tagFailed"]);
  });

  it.each<[string, (frame: Uint8Array) => Uint8Array]>([
    ["no bytes", () => new Uint8Array()],
    ["28 bytes", (frame) => frame.slice(0, 28)],
    ["over 182 bytes", (frame) => Uint8Array.of(...frame, ...frame)],
    ["an unknown version", (frame) => frame.with(0, 0x03)],
  ])("with %s is dropped silently", async (_, damageFrame) => {
    const app = await createConnectedApp();

    const eventNames = await replaceStateFrame(app, damageFrame);

    expect(eventNames).toEqual([]);
  });

  it("does not end the link if valid frames come in between", async () => {
    const app = await createConnectedApp();
    const { disconnected } = spyOnEvents(app);

    for (let count = 0; count < 3; count += 1) {
      app.simulatedModule.corruptNextFrame();
      await app.clock.advanceTime(2 * STATE_INTERVAL_MS);
    }

    expect(disconnected).not.toHaveBeenCalled();
  });
});

describe("the replay guard", () => {
  it("drops a repeated state frame", async () => {
    const app = await createConnectedApp();
    const { stateFrame } = await captureLockFrames(app);

    const eventNames = await replaceStateFrame(app, () => stateFrame);

    expect(eventNames).toEqual([]);
  });

  it("drops a state frame from before a restart", async () => {
    const app = await createConnectedApp();
    const { stateFrame } = await captureLockFrames(app);
    const restartedApp = await restartApp(app);

    const eventNames = await replaceStateFrame(restartedApp, () => stateFrame);

    expect(eventNames).toEqual([]);
  });

  it("does not take an old reply as the answer to a new command", async () => {
    const app = await createConnectedApp();
    const { replyFrame } = await captureLockFrames(app);
    interceptFrames(app, "toPhone", () => [{ value: replyFrame }]);

    const result = await runCommand(app, "start");

    expect(result).toEqual({ status: "timeout" });
  });

  it("does not take a reflected command as its own answer", async () => {
    const app = await createConnectedApp();
    interceptFrames(app, "toPhone", () =>
      app.simulatedModule.activityStore
        .getState()
        .capturedFrames.map(({ frame }) => ({ value: frame })),
    );

    const result = await runCommand(app, "start");

    expect(result).toEqual({ status: "timeout" });
  });

  it("publishes a duplicated event once", async () => {
    const app = await createConnectedApp();
    const { eventReported } = spyOnEvents(app);
    interceptFrames(app, "toPhone", (packet) => [packet, packet]);

    app.simulatedModule.sendBadAuth();
    await app.clock.advanceTime(SETTLE_MS);

    expect(eventReported).toHaveBeenCalledOnce();
  });
});

describe("an authentic but malformed message", () => {
  it.each([
    "",
    "not JSON",
    "null",
    '{"t":"state","locked":true}',
    '{"t":"state","locked":1,"engine":false,"lights":false,"bv":12,"cabin":20,"doors":false}',
    '{"t":"unknown","seq":99}',
  ])("changes no state: %s", async (plaintext) => {
    const app = await createConnectedApp();
    const { stateReported } = spyOnEvents(app);

    app.simulatedModule.sendPlaintext(plaintext);
    await app.clock.advanceTime(SETTLE_MS);

    expect(stateReported).not.toHaveBeenCalled();
    expect(getLinkStatus(app)).toBe("connected");
  });
});

describe("a bad_auth event", () => {
  it("is published when someone replays a command to the module", async () => {
    const app = await createConnectedApp();
    const { eventReported } = spyOnEvents(app);
    await runCommand(app, "unlock");

    app.simulatedModule.replayFrame(1);
    await app.clock.advanceTime(SETTLE_MS);

    expect(eventReported.mock.calls).toMatchObject([
      [{ vehicleId: app.vehicleId, name: "bad_auth" }],
    ]);
  });

  it.each([
    ["keeps a past ts", -MINUTE_MS, -MINUTE_MS],
    ["is not dated in the future", MINUTE_MS, 0],
  ])("%s", async (_, tsOffsetMs, expectedOffsetMs) => {
    const app = await createConnectedApp();
    const { eventReported } = spyOnEvents(app);
    const now = app.clock.getWallTimeMs();
    const ts = Math.round((now + tsOffsetMs) / 1000);

    app.simulatedModule.sendPlaintext(
      `{"t":"event","e":"bad_auth","ts":${ts}}`,
    );
    await app.clock.advanceTime(SETTLE_MS);

    expect(eventReported.mock.calls[0][0].at).toBeCloseTo(
      now + expectedOffsetMs,
      -3,
    );
  });
});
