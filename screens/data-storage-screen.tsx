import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DataTopic } from "@/components/settings/data-topic";
import { useServices } from "@/composition/ServicesProvider";
import { RowGroup, Screen, SectionLabel, Spacing, Text } from "@/design-system";
import { BackHeader } from "@/screens/shared/back-header";

export function DataStorageScreen() {
  const { t } = useTranslation();
  // Android's backup rules, from expo-secure-store, exclude the database.
  const isDatabaseBackedUp = useServices().appInfo.platform === "ios";

  return (
    <Screen scroll header={<BackHeader title={t("appSettings.data.title")} />}>
      <Text style={styles.introduction}>
        {t("appSettings.data.introduction")}
      </Text>
      <SectionLabel>{t("appSettings.data.stored")}</SectionLabel>
      <RowGroup>
        <DataTopic topic="keys" />
        <DataTopic topic="history" />
        <DataTopic topic="positions" />
      </RowGroup>
      <SectionLabel>{t("appSettings.data.shared")}</SectionLabel>
      <RowGroup>
        <DataTopic topic="maps" />
        <DataTopic topic="otherApps" />
        <DataTopic topic="diagnostics" />
        {isDatabaseBackedUp && <DataTopic topic="backups" />}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: Spacing.xs },
});
