import { useTranslation } from "react-i18next";
import { Banner, Button } from "@/design-system";
import type { Calibration } from "@/screens/hooks/useCalibration";
import { useIsConnected } from "@/screens/hooks/useIsConnected";

export function CalibrationActions({
  calibration,
}: {
  calibration: Calibration;
}) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { session, state, saveThresholds } = calibration;
  const restartCalibration = () => session.restartCalibration();

  if (state.phase === "failed")
    return <Button label={t("common.retry")} onPress={restartCalibration} />;
  if (state.phase === "succeeded") {
    return (
      <>
        <Button
          label={t("common.save")}
          onPress={() => saveThresholds(state.thresholds)}
        />
        <Button
          label={t("calibration.restart")}
          variant="ghost"
          onPress={restartCalibration}
        />
      </>
    );
  }
  // The button is pending during a step, so that touches in a pocket do nothing.
  return (
    <>
      {!isConnected && (
        <Banner
          tone="warning"
          icon="bluetooth-off"
          title={t("calibration.notConnected.title")}
          body={t("calibration.notConnected.body")}
        />
      )}
      <Button
        label={t(`calibration.actions.${state.phase}`)}
        status={state.phase === "ready" ? "idle" : "pending"}
        disabled={!isConnected}
        onPress={() => session.startStep()}
      />
    </>
  );
}
