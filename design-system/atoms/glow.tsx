import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { Colors } from "@/design-system/tokens";

/** An elliptical gradient that fills its parent. Render it before the content. */
export function Glow() {
  const gradientId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.glow]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={Colors.glow} />
            <Stop offset={1} stopColor={Colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ glow: { pointerEvents: "none" } });
