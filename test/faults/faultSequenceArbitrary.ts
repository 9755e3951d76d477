import fc from "fast-check";
import { DAY_MS, SECOND_MS } from "@/core/durations";

const frameFaultArbitrary = fc.record({
  type: fc.constant("frameFault"),
  direction: fc.constantFrom("toModule", "toPhone"),
  effect: fc.constantFrom("lose", "delay", "duplicate", "corrupt"),
  frameCount: fc.constantFrom<number>(1, 2, 3, 10),
  /** Of the delayed frame, or of the duplicate. */
  delayMs: fc.constantFrom(1, 300, 4985, 6 * SECOND_MS, 35 * SECOND_MS),
});

const commandArbitrary = fc.record({
  type: fc.constant("command"),
  command: fc.constantFrom(
    "unlock",
    "lock",
    "start",
    "stop",
    "climate",
    "lightsFlash",
  ),
});

/** Mostly on, so that most commands find a connection. */
const toggleArbitrary = fc.record({
  type: fc.constantFrom("bluetooth", "inRange", "foreground", "proximity"),
  isOn: fc.constantFrom(true, true, false),
});

const actionArbitrary = fc.oneof(
  { weight: 8, arbitrary: commandArbitrary },
  { weight: 4, arbitrary: frameFaultArbitrary },
  { weight: 3, arbitrary: toggleArbitrary },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom("linkDrop", "powerLoss", "carSwitch", "appRestart"),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant("signal"),
      rssi: fc.constantFrom(-50, -90),
    }),
  },
  fc.record({
    type: fc.constant("clockChange"),
    offsetMs: fc.constantFrom(
      20 * SECOND_MS,
      -45 * SECOND_MS,
      DAY_MS,
      -400 * DAY_MS,
    ),
  }),
);

/** The short pauses put the next action inside a handshake or a round trip. */
const pauseArbitrary = fc.constantFrom(
  0,
  5,
  15,
  25,
  35,
  200,
  2000,
  5000,
  11_000,
  31_000,
);

export const faultSequenceArbitrary = fc.record({
  isProximityOn: fc.boolean(),
  steps: fc.array(
    fc.record({ action: actionArbitrary, pauseMs: pauseArbitrary }),
    {
      maxLength: 30,
      size: "max",
    },
  ),
});

type Generated<Source> =
  Source extends fc.Arbitrary<infer Value> ? Value : never;
export type FrameFault = Generated<typeof frameFaultArbitrary>;
export type FaultAction = Generated<typeof actionArbitrary>;
export type FaultSequence = Generated<typeof faultSequenceArbitrary>;
