import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "@/core/durations";
import { encodeUtf8 } from "@/core/encoding";
import { createConnectedApp } from "@/test/createConnectedApp";
import { runCommand } from "@/test/keyActions";
import { SETTLE_MS, type TestApp } from "@/test/launchApp";

const MAX_PLAINTEXT_BYTES = 153;

fc.configureGlobal({ seed: 1, numRuns: 30, baseSize: "medium" });

const numberArbitrary = fc.oneof(
  fc.nat(50),
  fc.constant(2 ** 32 - 1),
  fc.integer(),
  fc.double(),
);
const nameArbitrary = fc.constantFrom(
  "bad_auth",
  "auto_lock",
  "UNPAIRED",
  "STALE",
  "__proto__",
  "constructor",
  "",
);

/** Messages of the right shape, whose values no real module would send. */
const messageArbitrary = fc.oneof(
  fc.record({
    t: fc.constant("state"),
    locked: fc.boolean(),
    engine: fc.boolean(),
    lights: fc.boolean(),
    doors: fc.boolean(),
    bv: numberArbitrary,
    cabin: numberArbitrary,
    fuel: numberArbitrary,
  }),
  fc.record(
    {
      t: fc.constant("event"),
      e: nameArbitrary,
      seq: numberArbitrary,
      ts: numberArbitrary,
    },
    { requiredKeys: ["t", "e"] },
  ),
  fc.record({
    seq: numberArbitrary,
    ok: fc.boolean(),
    err: nameArbitrary,
    id: nameArbitrary,
    rx: numberArbitrary,
    tx: numberArbitrary,
  }),
);

async function sendTexts({ clock, simulatedModule }: TestApp, texts: string[]) {
  for (const text of texts)
    simulatedModule.sendPlaintext(
      encodeUtf8(text).slice(0, MAX_PLAINTEXT_BYTES),
    );
  await clock.advanceTime(SETTLE_MS);
}

describe("the running services", () => {
  it("change no state for authenticated arbitrary JSON", () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.json({ maxDepth: 1 })), async (texts) => {
        const app = await createConnectedApp();
        const { store } = app.services.vehicleStates;
        const previousState = store.getState();

        await sendTexts(app, texts);

        expect(store.getState()).toBe(previousState);
      }),
    ));

  it("keep working through authenticated messages with arbitrary values", () =>
    fc.assert(
      fc.asyncProperty(fc.array(messageArbitrary), async (messages) => {
        const app = await createConnectedApp();
        app.phone.store.setState({ isForeground: false });

        await sendTexts(
          app,
          messages.map((message) => JSON.stringify(message)),
        );
        await app.clock.advanceTime(MINUTE_MS + SETTLE_MS);

        expect(await runCommand(app, "unlock")).toEqual({ status: "ok" });
        expect(app.crashReporter.errors).toEqual([]);
      }),
    ));
});
