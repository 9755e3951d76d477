import { StyleSheet, View } from "react-native";
import { Text } from "@/design-system/atoms/text";
import { MaxFontScales } from "@/design-system/tokens";

export function Metric({ value, unit }: { value: string; unit?: string }) {
  return (
    <View accessible style={styles.metric}>
      <Text variant="metric">{value}</Text>
      {unit ? (
        <Text
          variant="button"
          color="textMuted"
          maxFontSizeMultiplier={MaxFontScales.compact}
        >
          {unit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  metric: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 3,
  },
});
