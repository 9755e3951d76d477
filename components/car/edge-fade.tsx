import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { Colors } from "@/design-system/tokens";

/** Fades the cropped car into the screen background at the top and bottom edges. */
export function EdgeFade() {
  return (
    <LinearGradient
      colors={[
        Colors.background,
        Colors.backgroundClear,
        Colors.backgroundClear,
        Colors.background,
      ]}
      locations={[0, 0.16, 0.82, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
