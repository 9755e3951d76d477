import { useTranslation } from "react-i18next";
import { DistanceFigure } from "@/components/proximity/distance-figure";
import { formatRssi } from "@/components/proximity/signal-view";
import {
  EmptyState,
  Icon,
  type IconName,
  Rings,
  Row,
  RowGroup,
  Text,
} from "@/design-system";
import type {
  CalibrationFailure,
  CalibrationState,
  Countdown,
} from "@/domain/proximity/CalibrationSession";
import { THRESHOLD_NAMES } from "@/domain/proximity/thresholdsSchema";
import type { Paint, ProximityThresholds } from "@/domain/vehicles/Vehicle";

const FAILURE_ICONS: Record<CalibrationFailure, IconName> = {
  unusableSignal: "signal-cellular-1",
  linkLost: "bluetooth-off",
  interrupted: "cellphone-off",
};

export function CalibrationContent({
  state,
  paint,
}: {
  state: CalibrationState;
  paint: Paint;
}) {
  const { t } = useTranslation();

  if (state.phase === "succeeded")
    return <CalibrationResult thresholds={state.thresholds} />;
  if (state.phase === "failed") {
    return (
      <EmptyState
        icon={FAILURE_ICONS[state.reason]}
        tone="warning"
        title={t(`calibration.failures.${state.reason}.title`)}
        body={t(`calibration.failures.${state.reason}.body`)}
      />
    );
  }
  return (
    <EmptyState
      illustration={
        state.phase === "ready" ? (
          <DistanceFigure paint={paint} step={state.step} />
        ) : (
          <CountdownRings {...state} />
        )
      }
      title={t(`calibration.steps.${state.step}.${state.phase}.title`)}
      body={t(`calibration.steps.${state.step}.${state.phase}.body`)}
    />
  );
}

function CountdownRings({ phase, remainingSeconds }: Countdown) {
  const { t } = useTranslation();
  const isMeasuring = phase === "measuring";

  return (
    <Rings tone={isMeasuring ? "accent" : "neutral"} pulsing={isMeasuring}>
      <Text
        role="timer"
        aria-label={t("calibration.remainingTime", { count: remainingSeconds })}
        variant="metricLarge"
      >
        {remainingSeconds}
      </Text>
    </Rings>
  );
}

function CalibrationResult({
  thresholds,
}: {
  thresholds: ProximityThresholds;
}) {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={
        <Rings size={150} tone="success">
          <Icon name="check" size={36} color="success" />
        </Rings>
      }
      title={t("calibration.result.title")}
      body={t("calibration.result.body")}
    >
      <RowGroup>
        {THRESHOLD_NAMES.map((name) => (
          <Row
            key={name}
            title={t(`proximity.thresholds.${name}.label`)}
            trailing={
              <Text variant="monoValue">{formatRssi(thresholds[name])}</Text>
            }
          />
        ))}
      </RowGroup>
    </EmptyState>
  );
}
