import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import {
  type BannerReason,
  getFailureBanner,
} from "@/components/pairing/pairing-form-view";
import { useServices } from "@/composition/ServicesProvider";
import { Banner } from "@/design-system";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

export function PairingFailureBanner({ reason }: { reason: BannerReason }) {
  const { t } = useTranslation();
  const { bluetooth, permissions } = useServices();
  const awaitSettings = useErrorToast("settingsFailed");
  const isBluetoothOn = useStore(
    bluetooth.store,
    ({ bluetoothState }) => bluetoothState === "on",
  );
  const banner = getFailureBanner(t, reason);

  if (reason !== "bluetoothUnavailable") return <Banner {...banner} />;
  if (isBluetoothOn) return null;
  return (
    <Banner
      {...banner}
      action={{
        label: t("common.fix"),
        onPress: () => awaitSettings(permissions.fixBluetooth()),
      }}
    />
  );
}
