import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/composition/ServicesProvider";
import { ConfirmSheet, SwitchRow } from "@/design-system";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { ExclusionZoneSheet } from "@/screens/proximity/exclusion-zone-sheet";

export function ExclusionZoneSwitch({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { vehicles } = useServices();
  const awaitSave = useErrorToast("saveFailed");
  const [openSheet, setOpenSheet] = useState<"capture" | "removal" | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);

  async function removeZone() {
    const isSaved = await awaitSave(
      vehicles.updateVehicle(vehicle.id, { exclusionZone: null }),
    );
    if (isSaved) closeSheet();
  }

  return (
    <>
      <SwitchRow
        title={t("proximity.zone.title")}
        subtitle={t("proximity.zone.subtitle")}
        value={vehicle.exclusionZone !== null}
        onChange={(isOn) => setOpenSheet(isOn ? "capture" : "removal")}
      />
      <ExclusionZoneSheet
        visible={openSheet === "capture"}
        vehicleId={vehicle.id}
        onAnswer={closeSheet}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === "removal"}
        icon="home-lock-open"
        tone="warning"
        title={t("proximity.zone.removal.title")}
        body={t("proximity.zone.removal.body")}
        confirmLabel={t("proximity.zone.removal.confirm")}
        cancelLabel={t("common.cancel")}
        onConfirm={removeZone}
        onCancel={closeSheet}
      />
    </>
  );
}
