import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import {
  findAdjacentStep,
  type OnboardingStep,
  type PermissionStep,
} from "@/domain/permissions/onboardingSteps";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

/** The current step and its transitions. Calls `onFinish` after the last step. */
export function useOnboarding(onFinish: () => void) {
  const { bluetooth, permissions } = useServices();
  const awaitSettings = useErrorToast("settingsFailed");
  const [step, setStep] = useState<OnboardingStep>("welcome");
  const [isPending, setIsPending] = useState(false);
  const [hasRequestedBluetooth, setHasRequestedBluetooth] = useState(false);
  const bluetoothAnswer = useStore(bluetooth.store, ({ bluetoothState }) =>
    hasRequestedBluetooth ? bluetoothState : null,
  );

  /** Returns false if there is no step in `direction`. */
  function changeStep(direction: "next" | "previous"): boolean {
    const isLocationGranted =
      permissions.store.getState().location?.foreground === "granted";
    const adjacentStep = findAdjacentStep(step, direction, isLocationGranted);
    if (adjacentStep === null) return false;
    setHasRequestedBluetooth(false);
    setStep(adjacentStep);
    return true;
  }

  function showNextStep(): void {
    if (!changeStep("next")) onFinish();
  }

  /** Returns false on the first step. Does nothing while a prompt is open. */
  function showPreviousStep(): boolean {
    return isPending || changeStep("previous");
  }

  async function requestPermission(permission: PermissionStep): Promise<void> {
    setIsPending(true);
    if (permission === "bluetooth") {
      await awaitSettings(bluetooth.requestPermission());
      setHasRequestedBluetooth(true);
    } else {
      await permissions.requestPermission(permission);
      showNextStep();
    }
    setIsPending(false);
  }

  // Granted in the prompt or later in the system settings. The scan deals with a radio that is off.
  const isBluetoothGranted =
    bluetoothAnswer === "on" || bluetoothAnswer === "off";
  const handleBluetoothGranted = useEffectEvent(showNextStep);
  useEffect(() => {
    if (isBluetoothGranted) handleBluetoothGranted();
  }, [isBluetoothGranted]);

  return {
    step,
    isPending,
    bluetoothAnswer,
    requestPermission,
    showNextStep,
    showPreviousStep,
  };
}
