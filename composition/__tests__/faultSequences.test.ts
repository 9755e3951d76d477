import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { COMMAND_TIMEOUT_MS } from "@/domain/connection/RequestChannel";
import { faultSequenceArbitrary } from "@/test/faults/faultSequenceArbitrary";
import {
  type FaultSequenceResult,
  runFaultSequence,
} from "@/test/faults/runFaultSequence";

/** Two attempts, behind one `setAutoLock`. */
const MAX_PENDING_MS = 3 * COMMAND_TIMEOUT_MS;

function readPositiveInteger(name: string, defaultValue: number): number {
  const value = Number(process.env[name] ?? defaultValue);
  if (Number.isInteger(value) && value > 0) return value;
  throw new RangeError(
    `${name} must be a positive integer, got "${process.env[name]}"`,
  );
}

const parameters = {
  numRuns: readPositiveInteger("FAULT_RUN_COUNT", 100),
  seed: readPositiveInteger("FAULT_SEED", 1),
};

/** The properties share a seed, so each sequence needs to run only once. */
const resultsBySequence = new Map<string, FaultSequenceResult>();

function assertProperty(
  checkResult: (result: FaultSequenceResult) => void,
): Promise<void> {
  const property = fc.asyncProperty(
    faultSequenceArbitrary,
    async (sequence) => {
      const key = JSON.stringify(sequence);
      const result =
        resultsBySequence.get(key) ?? (await runFaultSequence(sequence));
      resultsBySequence.set(key, result);
      checkResult(result);
    },
  );
  return fc.assert(property, parameters);
}

// No timeout, because the duration grows with FAULT_RUN_COUNT.
describe("in any sequence of commands and faults", { timeout: 0 }, () => {
  it("the module executes each seq at most once", () =>
    assertProperty(({ executedFrames }) => {
      const ids = executedFrames.map(
        ({ moduleId, seq }) => `${moduleId} ${seq}`,
      );

      expect(ids).toEqual([...new Set(ids)]);
    }));

  it("start is never retried", () =>
    assertProperty(({ requests, writtenFrames }) => {
      const isStart = ({ cmd }: { cmd: string }) => cmd === "start";
      const firstAttempts = requests.flatMap(({ frames }) =>
        frames.slice(0, 1),
      );

      expect(writtenFrames.filter(isStart)).toEqual(
        firstAttempts.filter(isStart),
      );
    }));

  it("nothing executes that the owner or proximity mode did not request", () =>
    assertProperty(({ executedFrames, requests }) => {
      const requestedFrames = requests.flatMap(({ frames }) => frames);

      expect(requestedFrames).toEqual(expect.arrayContaining(executedFrames));
    }));

  it("no command stays pending", () =>
    assertProperty(({ pendingRowCount, requests }) => {
      const durationsMs = requests.map(
        ({ startMs, endMs }) => (endMs ?? Infinity) - startMs,
      );

      expect(Math.max(...durationsMs)).toBeLessThanOrEqual(MAX_PENDING_MS);
      expect(pendingRowCount).toBe(0);
    }));

  it("Unlock works without pairing again once the faults stop", () =>
    assertProperty(({ finalUnlockResult }) => {
      expect(finalUnlockResult).toEqual({ status: "ok" });
    }));
});
