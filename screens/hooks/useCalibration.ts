import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { useToast } from "@/design-system";
import { isCalibrationInProgress } from "@/domain/proximity/CalibrationSession";
import type { ProximityThresholds } from "@/domain/vehicles/Vehicle";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { useIsScreenVisible } from "@/screens/hooks/useIsScreenVisible";
import { useLeaveConfirmation } from "@/screens/hooks/useLeaveConfirmation";

export type Calibration = ReturnType<typeof useCalibration>;

/** One calibration, which closes its screen once the result is saved. */
export function useCalibration(vehicleId: string) {
  const { t } = useTranslation();
  const { createCalibrationSession, vehicles } = useServices();
  const { showToast } = useToast();
  const awaitSave = useErrorToast("saveFailed");
  const isVisible = useIsScreenVisible();
  const [session] = useState(createCalibrationSession);
  const state = useStore(session.store);
  const { sheetProps, leaveWithoutConfirmation } = useLeaveConfirmation(
    isCalibrationInProgress(state) || state.phase === "succeeded",
  );

  // A session suspends auto-lock, so it must not stay active in the background.
  useEffect(() => {
    if (isVisible) return session.resumeSession();
  }, [isVisible, session]);

  async function saveThresholds(thresholds: ProximityThresholds) {
    if (!(await awaitSave(vehicles.updateVehicle(vehicleId, thresholds))))
      return;
    showToast({
      title: t("calibration.result.saved"),
      icon: "check-circle",
      tone: "success",
    });
    leaveWithoutConfirmation();
  }

  return { session, state, leaveSheetProps: sheetProps, saveThresholds };
}
