import { useTranslation } from "react-i18next";
import { CalibrationContent } from "@/components/proximity/calibration-content";
import { Screen, StepProgress } from "@/design-system";
import { CalibrationActions } from "@/screens/calibration/calibration-actions";
import { LeaveConfirmation } from "@/screens/calibration/leave-confirmation";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";
import { useCalibration } from "@/screens/hooks/useCalibration";
import { BackHeader } from "@/screens/shared/back-header";

const STEP_PROGRESS = {
  door: { currentStep: 1, stepCount: 2 },
  far: { currentStep: 2, stepCount: 2 },
};

export function CalibrationScreen() {
  const { t } = useTranslation();
  const { id, paint } = useActiveVehicle();
  const calibration = useCalibration(id);
  const { state, hasUnsavedProgress } = calibration;
  const progress = "step" in state ? STEP_PROGRESS[state.step] : null;

  return (
    <Screen
      scroll
      header={<BackHeader title={t("calibration.title")} />}
      footer={<CalibrationActions calibration={calibration} />}
    >
      {progress && (
        <StepProgress
          {...progress}
          label={t("calibration.progress", progress)}
        />
      )}
      <CalibrationContent state={state} paint={paint} />
      <LeaveConfirmation isRequired={hasUnsavedProgress} />
    </Screen>
  );
}
