import { useTranslation } from "react-i18next";
import {
  DistanceFigure,
  FIGURE_HEIGHT,
} from "@/components/proximity/distance-figure";
import { formatRssi } from "@/components/proximity/signal-view";
import {
  EmptyState,
  Icon,
  type IconName,
  Rings,
  Row,
  RowGroup,
  Text,
  useAnnouncement,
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
  const textKey = getTextKey(state);
  const text = { title: t(`${textKey}.title`), body: t(`${textKey}.body`) };
  // The phases change on a timer, while a screen reader's focus stays on the button.
  useAnnouncement(text.title, text.body);

  switch (state.phase) {
    case "ready":
      return (
        <EmptyState
          {...text}
          illustration={<DistanceFigure paint={paint} step={state.step} />}
        />
      );
    case "preparing":
    case "measuring":
      return (
        <EmptyState {...text} illustration={<CountdownRings {...state} />} />
      );
    case "failed":
      return (
        <EmptyState
          {...text}
          icon={FAILURE_ICONS[state.reason]}
          tone="warning"
        />
      );
    case "succeeded":
      return (
        <EmptyState
          {...text}
          illustration={
            <Rings size={150} tone="success">
              <Icon name="check" size={36} color="success" />
            </Rings>
          }
        >
          <ThresholdList thresholds={state.thresholds} />
        </EmptyState>
      );
  }
}

function getTextKey(state: CalibrationState) {
  if (state.phase === "succeeded") return "calibration.result";
  if (state.phase === "failed")
    return `calibration.failures.${state.reason}` as const;
  return `calibration.steps.${state.step}.${state.phase}` as const;
}

function CountdownRings({ phase, remainingSeconds }: Countdown) {
  const { t } = useTranslation();
  const isMeasuring = phase === "measuring";

  return (
    <Rings
      size={FIGURE_HEIGHT}
      tone={isMeasuring ? "accent" : "neutral"}
      pulsing={isMeasuring}
    >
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

function ThresholdList({ thresholds }: { thresholds: ProximityThresholds }) {
  const { t } = useTranslation();

  return (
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
  );
}
