import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import { useStore } from "zustand";
import { TabButton } from "@/components/navigation/tab-button";
import { useServices } from "@/composition/ServicesProvider";
import { Colors, type IconName } from "@/design-system";
import type { TabParamList } from "@/screens/routes";

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: "Home", icon: "car" },
  { name: "Status", icon: "chart-line" },
  { name: "Locate", icon: "map-marker" },
  { name: "Alerts", icon: "bell" },
  { name: "Garage", icon: "garage" },
];

// iOS derives no trait from the `tablist` or `tab` role, and Android rejects `tabbar`.
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: "tabbar" },
  default: { role: "tablist" },
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unreadCount = useStore(
    useServices().alertHistory.store,
    (history) => history.unreadCount,
  );

  return (
    <View
      {...ROLE_PROPS}
      collapsable={false}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, icon }) => (
        <TabButton
          key={name}
          icon={icon}
          label={t(`common.tabs.${name}`)}
          isSelected={state.routes[state.index]?.name === name}
          unreadCount={name === "Alerts" ? unreadCount : 0}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    backgroundColor: Colors.tabBar,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: Colors.divider,
  },
});
