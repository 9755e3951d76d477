import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/composition/ServicesProvider";
import { ConfirmSheet } from "@/design-system";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

interface DeleteVehicleSheetProps {
  /** Null hides the sheet. */
  vehicle: Vehicle | null;
  onClose: () => void;
}

export function DeleteVehicleSheet({
  vehicle,
  onClose,
}: DeleteVehicleSheetProps) {
  const { t } = useTranslation();
  const { garage } = useServices();
  const awaitSave = useErrorToast("saveFailed");
  const [isPending, setIsPending] = useState(false);

  async function deleteVehicle(): Promise<void> {
    if (vehicle === null) return;
    setIsPending(true);
    await awaitSave(garage.deleteVehicle(vehicle.id));
    setIsPending(false);
    onClose();
  }

  return (
    <ConfirmSheet
      visible={vehicle !== null}
      icon="trash-can-outline"
      tone="danger"
      title={t("garage.delete.title", { name: vehicle?.name ?? "" })}
      body={t("garage.delete.body")}
      confirmLabel={t("garage.delete.confirm")}
      cancelLabel={t("common.cancel")}
      pending={isPending}
      onConfirm={deleteVehicle}
      onCancel={onClose}
    />
  );
}
