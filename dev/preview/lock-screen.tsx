import { StyleSheet, View } from "react-native";
import { Button, Logo, Screen, Spacing, Text } from "@/design-system";
import { NotificationSection } from "@/dev/panel/sections/notification-section";
import { useSimulator } from "@/dev/preview/SimulatorContext";

export function LockScreen() {
  const { phone } = useSimulator();

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen
        scroll
        footer={
          <Button
            label="Open Fobless"
            onPress={() => phone.store.setState({ isForeground: true })}
          />
        }
      >
        <View style={styles.summary}>
          <Logo size={64} />
          <Text role="heading" variant="title" align="center">
            In the background
          </Text>
          <Text align="center">
            Fobless is still your key, and alerts arrive as notifications.
          </Text>
        </View>
        <NotificationSection />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: Spacing.gap, padding: Spacing.xxl },
});
