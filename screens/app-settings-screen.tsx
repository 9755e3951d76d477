import { useTranslation } from "react-i18next";
import { useServices } from "@/composition/ServicesProvider";
import {
  IconTile,
  Logo,
  Row,
  RowGroup,
  Screen,
  SectionLabel,
  Text,
} from "@/design-system";
import type { StackScreenProps } from "@/screens/routes";
import { GeneralSection } from "@/screens/settings/general-section";
import { PrivacySection } from "@/screens/settings/privacy-section";
import { UnreadableSettingsBanner } from "@/screens/settings/unreadable-settings-banner";
import { BackHeader } from "@/screens/shared/back-header";

export function AppSettingsScreen({
  navigation,
}: StackScreenProps<"AppSettings">) {
  const { t } = useTranslation();
  const { version } = useServices().appInfo;

  return (
    <Screen scroll header={<BackHeader title={t("appSettings.title")} />}>
      <UnreadableSettingsBanner />
      <GeneralSection />
      <PrivacySection />
      <SectionLabel>{t("appSettings.about.title")}</SectionLabel>
      <RowGroup>
        <Row
          leading={<IconTile icon={<Logo size={28} />} />}
          title={t("appSettings.about.appName")}
          trailing={<Text variant="mono">{version}</Text>}
          accessibilityLabel={t("appSettings.about.version", { version })}
        />
        <Row
          icon="shield-check"
          title={t("appSettings.data.title")}
          onPress={() => navigation.navigate("DataStorage")}
        />
      </RowGroup>
    </Screen>
  );
}
