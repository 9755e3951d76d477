import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import {
  type BannerAction,
  HOME_BANNERS,
  selectHomeBanner,
} from "@/components/home/home-banner-view";
import { useServices } from "@/composition/ServicesProvider";
import { Banner } from "@/design-system";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { useIsKeyMissing } from "@/screens/hooks/useIsKeyMissing";

export function HomeBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bluetooth, connection, permissions, storage } = useServices();
  const vehicle = useActiveVehicle();
  const awaitSettings = useErrorToast("settingsFailed");
  const bannerName = selectHomeBanner({
    isKeyMissing: useIsKeyMissing(vehicle.keyRef),
    bluetoothState: useStore(bluetooth.store, (state) => state.bluetoothState),
    problem: useStore(connection.store, (state) => state.problem),
    hasWriteFailed: useStore(storage.store, (state) => state.hasWriteFailed),
  });
  if (bannerName === null) return null;

  const { icon, action } = HOME_BANNERS[bannerName];
  const actions: Record<BannerAction, { label: string; onPress: () => void }> =
    {
      pairAgain: {
        label: t("vehicle.pairAgain"),
        onPress: () => navigation.navigate("Scan", { vehicleId: vehicle.id }),
      },
      fixBluetooth: {
        label: t("home.banners.settings"),
        onPress: () => awaitSettings(permissions.fixBluetooth()),
      },
      retry: {
        label: t("common.retry"),
        onPress: () => connection.retryConnection(),
      },
    };
  return (
    <Banner
      tone="warning"
      icon={icon}
      title={t(`home.banners.${bannerName}.title`)}
      body={t(`home.banners.${bannerName}.body`)}
      action={action === null ? undefined : actions[action]}
    />
  );
}
