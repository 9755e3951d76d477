import type { Interceptor } from "@/dev/link/Interceptor";
import type { PairingFailure } from "@/domain/pairing/PairingError";
import type {
  PairingRequest,
  PairingResult,
} from "@/domain/pairing/PairingService";
import {
  encodePairingMessage,
  type PairingMessage,
  parsePairingMessage,
} from "@/domain/protocol/pairingMessages";
import { VEHICLE_DETAILS } from "@/test/createConnectedApp";
import type { TestApp } from "@/test/launchApp";
import { runUntilSettled } from "@/test/runUntilSettled";

export const WRONG_CODE = "000000";

/** The five messages of a pairing, in order. */
export const PAIRING_STEPS = [
  "module hello",
  "phone key",
  "module key",
  "phone confirm",
  "module confirm",
] as const;

type PairingStep = (typeof PAIRING_STEPS)[number];

/** Pairs "Blue hatch" with the first module and its correct code, unless `overrides` say otherwise. */
export function pairModule(
  { clock, services, simulatedModule }: TestApp,
  overrides: Partial<PairingRequest> = {},
  signal = new AbortController().signal,
): Promise<PairingResult> {
  const request = {
    moduleId: simulatedModule.id,
    code: simulatedModule.code,
    details: VEHICLE_DETAILS,
    ...overrides,
  };
  return runUntilSettled(clock, services.pairing.pairModule(request, signal));
}

export function createFailedResult(failure: PairingFailure): PairingResult {
  return { isPaired: false, failure };
}

/** Applies `interceptor` to the message of `step` and delivers every other packet. */
export function interceptStep(
  { link }: TestApp,
  step: PairingStep,
  interceptor: Interceptor,
): void {
  link.setInterceptor((packet) => {
    const sender = packet.direction === "toPhone" ? "module" : "phone";
    const packetStep = `${sender} ${parsePairingMessage(packet.value)?.t}`;
    return packetStep === step ? interceptor(packet) : [packet];
  });
}

export function replaceMessage(
  app: TestApp,
  step: PairingStep,
  message: PairingMessage,
): void {
  interceptStep(app, step, () => [{ value: encodePairingMessage(message) }]);
}

/** Drops the message of `step` and runs `action` while it would have been in transit. */
export function interruptStep(
  app: TestApp,
  step: PairingStep,
  action: () => void,
): void {
  interceptStep(app, step, () => {
    app.clock.scheduleTask(0, action);
    return [];
  });
}

export function dropLinkAtStep(app: TestApp, step: PairingStep): void {
  interruptStep(app, step, () =>
    app.simulatedModule.gattServer.endConnection(),
  );
}
