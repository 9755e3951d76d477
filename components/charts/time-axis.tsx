import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getTimeTicks } from "@/components/charts/time-axis-view";
import { Spacing, Text, TextStyles } from "@/design-system";

const LABEL_WIDTH = 48;

/** Keeps its height while `fromAt` is unknown. Five labels do not fit at a larger text size. */
export function TimeAxis({ fromAt }: { fromAt: number | undefined }) {
  const { t } = useTranslation();
  const ticks = fromAt === undefined ? [] : getTimeTicks(fromAt);

  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map(({ label, fraction }, index) => (
        <Text
          key={label}
          variant="mono"
          allowFontScaling={false}
          style={
            index > 0 && [styles.centredLabel, { left: `${fraction * 100}%` }]
          }
        >
          {label}
        </Text>
      ))}
      <Text variant="mono" allowFontScaling={false} style={styles.endLabel}>
        {t("status.now")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: "row",
    height: TextStyles.mono.lineHeight,
    marginTop: Spacing.xs,
  },
  centredLabel: {
    position: "absolute",
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: "center",
  },
  endLabel: { marginLeft: "auto" },
});
