import { StyleSheet, View } from "react-native";
import { Button, Spacing } from "@/design-system";
import { resetApp } from "@/dev/launch/resetApp";

export function ResetButtons() {
  return (
    <View style={styles.buttons}>
      <Button
        label="Load sample data"
        variant="secondary"
        onPress={() => void resetApp("sample")}
        style={styles.wide}
      />
      <Button
        label="Reset app"
        variant="danger"
        onPress={() => void resetApp("empty")}
        style={styles.narrow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: Spacing.gap },
  wide: { flex: 3 },
  narrow: { flex: 2 },
});
