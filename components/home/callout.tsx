import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import type { CalloutText } from "@/components/home/car-overview-view";
import { Colors, MaxFontScales, Text } from "@/design-system";

interface CalloutProps extends CalloutText {
  side: "left" | "right";
  position: "front" | "rear";
}

const LINE_COLORS = {
  left: [Colors.divider, Colors.outlineStrong],
  right: [Colors.outlineStrong, Colors.divider],
} as const;

/** A labelled value with a line that leads to the car. */
export function Callout({ label, text, color, side, position }: CalloutProps) {
  const align = side === "right" ? "right" : undefined;

  return (
    <View style={[styles.callout, styles[position]]}>
      <Text
        variant="label"
        align={align}
        maxFontSizeMultiplier={MaxFontScales.compact}
      >
        {label}
      </Text>
      <Text
        variant="button"
        color={color}
        align={align}
        numberOfLines={text.includes(" ") ? 2 : 1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MaxFontScales.compact}
      >
        {text}
      </Text>
      <LinearGradient
        colors={LINE_COLORS[side]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.line}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { justifyContent: "flex-end" },
  // The heights put the lines beside the bonnet and the rear door.
  front: { height: "18%", minHeight: 56 },
  rear: { height: "48%" },
  line: { height: 1, marginTop: 6 },
});
