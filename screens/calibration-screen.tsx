import { useTranslation } from "react-i18next";
import { CalibrationContent } from "@/components/proximity/calibration-content";
import { ConfirmSheet, Screen, StepProgress } from "@/design-system";
import { CalibrationActions } from "@/screens/calibration/calibration-actions";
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
  const { state, leaveSheetProps } = calibration;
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
      <ConfirmSheet
        {...leaveSheetProps}
        icon="tune-variant"
        tone="warning"
        title={t("calibration.discard.title")}
        body={t("calibration.discard.body")}
        confirmLabel={t("calibration.discard.confirm")}
        cancelLabel={t("calibration.discard.cancel")}
      />
    </Screen>
  );
}
