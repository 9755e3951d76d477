import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { Banner, useToast } from "@/design-system";

export function UnreadableSettingsBanner() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { showToast } = useToast();
  const hasLoadFailed = useStore(
    settings.store,
    ({ loadStatus }) => loadStatus === "failed",
  );

  async function retryLoad() {
    if (await settings.loadSettings()) return;
    showToast({
      title: t("appSettings.unreadable.retryFailed.title"),
      body: t("appSettings.unreadable.retryFailed.body"),
      icon: "alert-circle",
      tone: "danger",
    });
  }

  if (!hasLoadFailed) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      title={t("appSettings.unreadable.title")}
      body={t("appSettings.unreadable.body")}
      action={{ label: t("common.retry"), onPress: retryLoad }}
    />
  );
}
