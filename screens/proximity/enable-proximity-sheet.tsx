import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useServices } from "@/composition/ServicesProvider";
import { Button, Sheet } from "@/design-system";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

interface EnableProximitySheetProps {
  visible: boolean;
  vehicleId: string;
  onClose: () => void;
}

export function EnableProximitySheet({
  visible,
  vehicleId,
  onClose,
}: EnableProximitySheetProps) {
  const { t } = useTranslation();
  const { vehicles } = useServices();
  const navigation = useNavigation();
  const awaitSave = useErrorToast("saveFailed");

  async function enableProximity({
    shouldCalibrate,
  }: {
    shouldCalibrate: boolean;
  }) {
    const isSaved = await awaitSave(
      vehicles.updateVehicle(vehicleId, { proximityEnabled: true }),
    );
    if (!isSaved) return;
    onClose();
    if (shouldCalibrate) navigation.navigate("Calibration");
  }

  return (
    <Sheet
      visible={visible}
      icon="cellphone-key"
      tone="accent"
      title={t("proximity.confirmationStep.title")}
      body={t("proximity.confirmationStep.body")}
      onClose={onClose}
    >
      <Button
        label={t("proximity.confirmationStep.calibrate")}
        onPress={() => enableProximity({ shouldCalibrate: true })}
      />
      <Button
        label={t("proximity.confirmationStep.skipCalibration")}
        variant="secondary"
        onPress={() => enableProximity({ shouldCalibrate: false })}
      />
      <Button label={t("common.cancel")} variant="ghost" onPress={onClose} />
    </Sheet>
  );
}
