import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatReadingTime } from "@/components/status/reading-text-view";
import { Tag, Text } from "@/design-system";
import { formatAge } from "@/i18n/formatAge";

interface ReadingTimeProps {
  selectedAt: number | undefined;
  staleSince: number | null;
  now: number;
}

/** The time of the touched point, or else the age of the current value. */
export function ReadingTime({ selectedAt, staleSince, now }: ReadingTimeProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {selectedAt === undefined ? (
        <>
          <Text variant="mono">{formatAge(t, now - (staleSince ?? now))}</Text>
          {staleSince !== null && (
            <Tag label={t("status.stale")} tone="warning" />
          )}
        </>
      ) : (
        <Text variant="mono" color="text">
          {formatReadingTime(t, selectedAt, now)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the tag, so that the card keeps its height when the tag appears.
  row: {
    minHeight: 22,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 6,
  },
});
