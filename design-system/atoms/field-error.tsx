import { StyleSheet, View } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { Text } from "@/design-system/atoms/text";
import { useAnnouncement } from "@/design-system/hooks/useAnnouncement";

interface FieldErrorProps {
  message: string;
  detail?: string;
}

export function FieldError({ message, detail }: FieldErrorProps) {
  useAnnouncement(message, detail);

  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color="danger" />
      <View style={styles.texts}>
        <Text variant="error" tone="danger">
          {message}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", alignItems: "center", gap: 6 },
  texts: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
