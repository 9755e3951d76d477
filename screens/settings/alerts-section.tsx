import { useTranslation } from "react-i18next";
import { useServices } from "@/composition/ServicesProvider";
import {
  type IconName,
  Row,
  RowGroup,
  SectionLabel,
  SwitchRow,
} from "@/design-system";
import type {
  ConfigurableAlertKind,
  ThresholdAlertKind,
} from "@/domain/alerts/AlertRule";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { useAlertRule } from "@/screens/hooks/useAlertRule";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { AlertLimitRow } from "@/screens/settings/alert-limit-row";

export function AlertsSection({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionLabel>{t("vehicleSettings.alerts.title")}</SectionLabel>
      <RowGroup>
        <AlertLimitRow vehicle={vehicle} kind="lowBattery" />
        <AlertLimitRow vehicle={vehicle} kind="highCabinTemp" />
        <AlertLimitRow vehicle={vehicle} kind="engineRunningUnattended" />
        <AlertSwitchRow
          vehicleId={vehicle.id}
          kind="doorOpenWhileLocked"
          icon="car-door"
        />
        <AlertSwitchRow
          vehicleId={vehicle.id}
          kind="unlockedUnattended"
          icon="lock-open-variant"
        />
        <Row
          icon="shield-alert"
          title={t("vehicleSettings.alerts.unauthorisedAttempt")}
          subtitle={t("vehicleSettings.alerts.alwaysOn")}
        />
      </RowGroup>
    </>
  );
}

interface AlertSwitchRowProps {
  vehicleId: string;
  kind: Exclude<ConfigurableAlertKind, ThresholdAlertKind>;
  icon: IconName;
}

function AlertSwitchRow({ vehicleId, kind, icon }: AlertSwitchRowProps) {
  const { t } = useTranslation();
  const { alertRules } = useServices();
  const awaitSave = useErrorToast("saveFailed");
  const rule = useAlertRule(vehicleId, kind);

  return (
    <SwitchRow
      icon={icon}
      title={t(`vehicleSettings.alerts.${kind}`)}
      value={rule.enabled}
      onChange={(enabled) =>
        awaitSave(alertRules.updateRule(vehicleId, kind, { enabled }))
      }
    />
  );
}
