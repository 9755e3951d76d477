import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/composition/ServicesProvider";
import { Button, ConfirmSheet } from "@/design-system";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

interface UnpairButtonProps {
  vehicle: Vehicle;
  isKeyMissing: boolean;
}

/** Keep it mounted while `isKeyMissing`, so that its sheet slides out after the key is deleted. */
export function UnpairButton({ vehicle, isKeyMissing }: UnpairButtonProps) {
  const { t } = useTranslation();
  const { garage } = useServices();
  const awaitSave = useErrorToast("saveFailed");
  const [status, setStatus] = useState<"idle" | "confirming" | "pending">(
    "idle",
  );

  async function unpairVehicle() {
    setStatus("pending");
    const isUnpaired = await awaitSave(garage.unpairVehicle(vehicle.id));
    setStatus(isUnpaired ? "idle" : "confirming");
  }

  return (
    <>
      {!isKeyMissing && (
        <Button
          variant="danger"
          label={t("vehicleSettings.unpair.action")}
          onPress={() => setStatus("confirming")}
        />
      )}
      <ConfirmSheet
        visible={status !== "idle"}
        pending={status === "pending"}
        icon="key-remove"
        tone="danger"
        title={t("vehicleSettings.unpair.title", { name: vehicle.name })}
        body={t("vehicleSettings.unpair.body")}
        confirmLabel={t("vehicleSettings.unpair.confirm")}
        cancelLabel={t("common.cancel")}
        onConfirm={unpairVehicle}
        onCancel={() => setStatus("idle")}
      />
    </>
  );
}
