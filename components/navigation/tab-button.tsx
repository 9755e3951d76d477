import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Colors,
  Icon,
  type IconName,
  MaxFontScales,
  Radius,
  ScalePressable,
  Spacing,
  Text,
} from "@/design-system";
import { MAX_UNREAD_COUNT } from "@/domain/alerts/AlertHistory";

interface TabButtonProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

export function TabButton({
  icon,
  label,
  isSelected,
  unreadCount,
  onPress,
}: TabButtonProps) {
  const { t } = useTranslation();
  const color = isSelected ? "text" : "textMuted";
  const badgeText =
    unreadCount < MAX_UNREAD_COUNT
      ? String(unreadCount)
      : `${MAX_UNREAD_COUNT - 1}+`;

  return (
    <ScalePressable
      role="tab"
      aria-label={
        unreadCount > 0
          ? t("common.tabs.unread", { label, unreadCount: badgeText })
          : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={25} color={color} />
      <Text
        variant={isSelected ? "tabBold" : "tab"}
        color={color}
        maxFontSizeMultiplier={MaxFontScales.compact}
      >
        {label}
      </Text>
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="tabBold"
            color="onInverse"
            maxFontSizeMultiplier={MaxFontScales.none}
          >
            {badgeText}
          </Text>
        </View>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: "center",
    paddingTop: Spacing.s,
    paddingBottom: Spacing.xs,
  },
  badge: {
    position: "absolute",
    top: 5,
    left: "55%",
    minWidth: 18,
    height: 18,
    paddingHorizontal: Spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.round,
    backgroundColor: Colors.danger,
  },
});
