import { Pressable, StyleSheet } from "react-native";
import { Colors, Radius, Text } from "@/design-system";

/** Narrower than the gutter, so that the handle covers none of the app's content. */
const HANDLE_WIDTH = 16;
const HANDLE_HEIGHT = 80;

export function PanelHandle({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label="Simulator"
      onPress={onPress}
      style={({ pressed }) => [styles.handle, pressed && styles.pressed]}
    >
      <Text
        variant="tabBold"
        color="textSecondary"
        align="center"
        allowFontScaling={false}
        selectable={false}
        style={styles.label}
      >
        Simulator
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    top: "30%",
    right: 0,
    width: HANDLE_WIDTH,
    height: HANDLE_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: Radius.tag,
    borderBottomLeftRadius: Radius.tag,
    backgroundColor: Colors.track,
  },
  pressed: { backgroundColor: Colors.raised },
  label: { width: HANDLE_HEIGHT, transform: [{ rotate: "-90deg" }] },
});
