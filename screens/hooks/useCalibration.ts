import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { useToast } from "@/design-system";
import { isCalibrationInProgress } from "@/domain/proximity/CalibrationSession";
import type { ProximityThresholds } from "@/domain/vehicles/Vehicle";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { useIsScreenVisible } from "@/screens/hooks/useIsScreenVisible";

export type Calibration = ReturnType<typeof useCalibration>;

/** One calibration, which closes its screen once the result is saved. */
export function useCalibration(vehicleId: string) {
  const { t } = useTranslation();
  const { createCalibrationSession, vehicles } = useServices();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const awaitSave = useErrorToast("saveFailed");
  const isVisible = useIsScreenVisible();
  const [session] = useState(createCalibrationSession);
  const [isSaved, setIsSaved] = useState(false);
  const state = useStore(session.store);

  // A session suspends auto-lock, so it must not stay active in the background.
  useEffect(() => {
    if (isVisible) return session.resumeSession();
  }, [isVisible, session]);

  // An effect, so that the screen has rendered without `hasUnsavedProgress` before it is removed.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function saveThresholds(thresholds: ProximityThresholds) {
    if (!(await awaitSave(vehicles.updateVehicle(vehicleId, thresholds))))
      return;
    showToast({
      title: t("calibration.result.saved"),
      icon: "check-circle",
      tone: "success",
    });
    setIsSaved(true);
  }

  const hasProgress =
    isCalibrationInProgress(state) || state.phase === "succeeded";
  return {
    session,
    state,
    hasUnsavedProgress: hasProgress && !isSaved,
    saveThresholds,
  };
}
