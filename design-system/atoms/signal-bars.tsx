import { StyleSheet, View } from "react-native";
import { Colors } from "@/design-system/tokens";

const BAR_HEIGHTS = [8, 12, 16, 20];

/** `level` is the number of filled bars, 0 to 4. Decorative: adjacent text states the strength. */
export function SignalBars({ level }: { level: number }) {
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[styles.bar, { height }, index < level && styles.filled]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 3 },
  bar: { width: 4, borderRadius: 2, backgroundColor: Colors.track },
  filled: { backgroundColor: Colors.text },
});
