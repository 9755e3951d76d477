import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { Banner, Button, Sheet } from "@/design-system";
import { EXCLUSION_RADIUS_M } from "@/domain/proximity/ExclusionZoneMonitor";
import { findPositionProblem } from "@/domain/proximity/runKeyCheck";
import { useFixLocation } from "@/screens/hooks/useFixLocation";
import { useZoneCapture } from "@/screens/hooks/useZoneCapture";

interface ExclusionZoneSheetProps {
  visible: boolean;
  vehicleId: string;
  /** The owner has saved the zone or declined it. */
  onAnswer: () => void;
  onClose: () => void;
}

export function ExclusionZoneSheet({
  visible,
  vehicleId,
  onAnswer,
  onClose,
}: ExclusionZoneSheetProps) {
  const { t } = useTranslation();
  const problem = useStore(useServices().permissions.store, ({ location }) =>
    findPositionProblem(location),
  );
  const fixLocation = useFixLocation();
  const { status, startCapture } = useZoneCapture({
    vehicleId,
    isEnabled: visible && problem === null,
    onSave: onAnswer,
  });
  const isLocating = status === "locating";

  return (
    <Sheet
      visible={visible}
      icon="home-lock"
      tone="accent"
      title={t("proximity.zone.question")}
      body={t("proximity.zone.body", { radiusM: EXCLUSION_RADIUS_M })}
      onClose={onClose}
    >
      {problem !== null && (
        <Banner
          tone="warning"
          icon="map-marker-off"
          title={t(`proximity.problems.${problem}.title`)}
          body={t("proximity.zone.positionRequired")}
          action={{ label: t("common.fix"), onPress: fixLocation }}
        />
      )}
      {status === "noFix" && (
        <Banner
          tone="warning"
          icon="crosshairs-question"
          title={t("proximity.zone.noFix.title")}
          body={t("proximity.zone.noFix.body")}
        />
      )}
      <Button
        label={t(
          isLocating ? "proximity.zone.locating" : "proximity.zone.save",
        )}
        status={isLocating ? "pending" : "idle"}
        disabled={problem !== null}
        onPress={startCapture}
      />
      <Button
        label={t("proximity.zone.decline")}
        variant="ghost"
        onPress={onAnswer}
      />
    </Sheet>
  );
}
