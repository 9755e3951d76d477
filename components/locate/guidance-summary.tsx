import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { DirectionArrow } from "@/components/locate/direction-arrow";
import type { Headline } from "@/components/locate/guidance-view";
import {
  Colors,
  Metric,
  Radius,
  Sizes,
  Spacing,
  Tag,
  Text,
} from "@/design-system";

interface GuidanceSummaryProps {
  headline: Headline;
  caption: string;
  mayHaveMoved: boolean;
  rotationDeg: SharedValue<number> | null;
}

export function GuidanceSummary({
  headline,
  caption,
  mayHaveMoved,
  rotationDeg,
}: GuidanceSummaryProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        {"message" in headline ? (
          <Text variant="heading">{headline.message}</Text>
        ) : (
          <Metric {...headline} />
        )}
        <Text variant="mono">{caption}</Text>
        {mayHaveMoved && (
          <Tag label={t("locate.mayHaveMoved")} tone="warning" />
        )}
      </View>
      <View style={styles.compass}>
        <DirectionArrow rotationDeg={rotationDeg} size={28} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.s,
    marginBottom: Spacing.xs,
  },
  texts: { flex: 1, alignItems: "flex-start", gap: Spacing.xs },
  compass: {
    width: Sizes.button,
    height: Sizes.button,
    borderRadius: Radius.round,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: Colors.raised,
  },
});
