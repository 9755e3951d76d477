import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DAY_MS } from "@/core/durations";
import { IconTile, Spacing, Text } from "@/design-system";
import { READING_RETENTION_MS } from "@/domain/readings/Reading";

const TOPIC_ICONS = {
  keys: "key-variant",
  history: "database",
  positions: "map-marker",
  maps: "map",
  otherApps: "share-variant",
  diagnostics: "bug",
  backups: "cloud-upload",
} as const;

/** A row for a paragraph: unlike in `Row`, the icon stays level with the title. */
export function DataTopic({ topic }: { topic: keyof typeof TOPIC_ICONS }) {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.topic}>
      <IconTile icon={TOPIC_ICONS[topic]} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{t(`appSettings.data.${topic}.title`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`appSettings.data.${topic}.body`, {
            retentionDays: READING_RETENTION_MS / DAY_MS,
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: "row", gap: Spacing.m, padding: Spacing.l },
  texts: { flex: 1, gap: Spacing.xs },
});
