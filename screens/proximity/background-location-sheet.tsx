import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/composition/ServicesProvider";
import { Banner, Button, Sheet } from "@/design-system";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

export function BackgroundLocationSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { appInfo } = useServices();

  return (
    <Sheet
      visible={visible}
      icon="map-marker"
      tone="accent"
      title={t("proximity.locationStep.title")}
      body={t(`proximity.locationStep.body.${appInfo.platform}`)}
      onClose={onClose}
    >
      <PermissionRequest />
      <Button label={t("common.cancel")} variant="ghost" onPress={onClose} />
    </Sheet>
  );
}

/** Offers the system settings after a refusal, because the OS may not prompt a second time. */
function PermissionRequest() {
  const { t } = useTranslation();
  const { permissions, systemSettings } = useServices();
  const awaitSettings = useErrorToast("settingsFailed");
  const [isRefused, setIsRefused] = useState(false);

  async function requestPermissions() {
    const isGranted =
      (await permissions.requestPermission("location")) &&
      (await permissions.requestPermission("backgroundLocation"));
    setIsRefused(!isGranted);
  }

  if (!isRefused)
    return (
      <Button
        label={t("proximity.locationStep.allow")}
        onPress={requestPermissions}
      />
    );
  return (
    <>
      <Banner
        tone="warning"
        icon="map-marker-off"
        title={t("proximity.locationStep.refused.title")}
        body={t("proximity.locationStep.refused.body")}
      />
      <Button
        label={t("common.openSettings")}
        onPress={() => awaitSettings(systemSettings.openSettings("app"))}
      />
    </>
  );
}
