import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { Colors } from "@/design-system/tokens";

// "transparent" is transparent black, which would darken the gradient on iOS.
const CLEAR_BACKGROUND = `${Colors.background}00`;

/** Fades the cropped car into the screen background at the top and bottom edges. */
export function EdgeFade() {
  return (
    <LinearGradient
      colors={[
        Colors.background,
        CLEAR_BACKGROUND,
        CLEAR_BACKGROUND,
        Colors.background,
      ]}
      locations={[0, 0.16, 0.82, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
