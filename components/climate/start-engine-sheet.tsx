import { useTranslation } from "react-i18next";
import { Button, type ButtonStatus, HoldButton, Sheet } from "@/design-system";
import type { FuelType } from "@/domain/vehicles/Vehicle";

interface StartEngineSheetProps {
  visible: boolean;
  fuelType: FuelType;
  status: ButtonStatus;
  onHoldStart: () => void;
  onHoldComplete: () => void;
  onClose: () => void;
}

export function StartEngineSheet({
  visible,
  fuelType,
  status,
  onClose,
  ...holdHandlers
}: StartEngineSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      visible={visible}
      icon={fuelType === "electric" ? "lightning-bolt" : "engine"}
      tone="warning"
      title={t("climate.startFirst")}
      body={t(`climate.startReasons.${fuelType}`)}
      onClose={onClose}
    >
      <HoldButton
        {...holdHandlers}
        icon="power"
        label={t(
          status === "pending" ? "climate.starting" : "climate.holdToStart",
        )}
        actionLabel={t("climate.start")}
        status={status}
      />
      <Button variant="ghost" label={t("common.notNow")} onPress={onClose} />
    </Sheet>
  );
}
