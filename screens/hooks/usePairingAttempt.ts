import { useEffect, useRef, useState } from "react";
import { useServices } from "@/composition/ServicesProvider";
import { SECOND_MS } from "@/core/durations";
import type { PairingFailure } from "@/domain/pairing/PairingError";
import {
  type PairingFormInput,
  parsePairingForm,
} from "@/domain/pairing/pairingFormSchema";
import type { PairingTarget } from "@/domain/vehicles/VehicleService";
import { useCurrentTime } from "@/screens/hooks/useCurrentTime";

/** Pairs with `target` and reports the outcome. Unmounting cancels a pending attempt. */
export function usePairingAttempt(target: PairingTarget) {
  const { haptics, pairing } = useServices();
  const [status, setStatus] = useState<"idle" | "pending" | "paired">("idle");
  const [failure, setFailure] = useState<PairingFailure | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const lockoutRemainingMs = pairing.getLockoutRemainingMs(target.moduleId);
  useCurrentTime(lockoutRemainingMs > 0 ? SECOND_MS : null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function pairModule(input: PairingFormInput): Promise<void> {
    // A double tap must not use up two of the module's three tries.
    if (controllerRef.current !== null) return;
    controllerRef.current = new AbortController();
    setStatus("pending");
    setFailure(null);
    const result = await pairing.pairModule(
      { ...target, ...parsePairingForm(input) },
      controllerRef.current.signal,
    );
    controllerRef.current = null;
    if (result.isPaired) {
      haptics.playHaptic("success");
      setStatus("paired");
    } else if (result.failure.reason !== "cancelled") {
      haptics.playHaptic("error");
      setStatus("idle");
      setFailure(result.failure);
    }
  }

  return {
    status,
    failure,
    lockoutRemainingMs,
    pairModule,
    clearFailure: () => setFailure(null),
  };
}
