import { useTranslation } from "react-i18next";
import { Row, RowGroup, SectionLabel } from "@/design-system";
import type { AppInfo } from "@/domain/ports/AppInfo";

/** What a force-quit and a reboot do to the key on `platform`. */
export function BackgroundNotes({ platform }: Pick<AppInfo, "platform">) {
  const { t } = useTranslation();

  return (
    <>
      <SectionLabel>{t("proximity.background.title")}</SectionLabel>
      <RowGroup>
        <Row
          icon="gesture-swipe-up"
          title={t("proximity.background.forceQuit.title")}
          subtitle={t(`proximity.background.forceQuit.${platform}`)}
        />
        <Row
          icon="restart"
          title={t("proximity.background.reboot.title")}
          subtitle={t(`proximity.background.reboot.${platform}`)}
        />
      </RowGroup>
    </>
  );
}
