import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, IconButton, IconTile, Spacing, Text } from "@/design-system";
import { formatCoordinates } from "@/domain/parking/mapUrls";
import type { Coordinates } from "@/domain/ports/LocationProvider";

interface CoordinatesCardProps {
  position: Coordinates;
  onShare: () => void;
}

export function CoordinatesCard({ position, onShare }: CoordinatesCardProps) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <IconTile icon="cloud-off-outline" />
      <View style={styles.texts}>
        <Text selectable variant="monoValue">
          {formatCoordinates(position)}
        </Text>
        <Text variant="caption">{t("locate.coordinates.mapUnavailable")}</Text>
      </View>
      <IconButton
        icon="share-variant"
        label={t("locate.coordinates.share")}
        onPress={onShare}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: Spacing.s },
  texts: { flex: 1, marginLeft: Spacing.m },
});
