import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  FieldColors,
  Icon,
  Radius,
  ScalePressable,
  Spacing,
  Text,
} from "@/design-system";

interface NoteButtonProps {
  note: string;
  onPress: () => void;
}

export function NoteButton({ note, onPress }: NoteButtonProps) {
  const { t } = useTranslation();
  const hasNote = note !== "";

  return (
    <ScalePressable
      aria-label={
        hasNote ? t("locate.note.edit", { note }) : t("locate.note.add")
      }
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="pencil-outline" size={18} color="textMuted" />
      <Text
        variant="value"
        color={hasNote ? "text" : "textMuted"}
        style={styles.note}
      >
        {hasNote ? note : t("locate.note.add")}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.s,
    paddingHorizontal: Spacing.l,
    paddingVertical: Spacing.section,
    borderRadius: Radius.field,
    backgroundColor: FieldColors.card,
  },
  note: { flex: 1 },
});
