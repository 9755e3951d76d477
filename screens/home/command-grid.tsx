import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CommandCard } from "@/components/commands/command-card";
import { Spacing } from "@/design-system";
import { ClimateShortcut } from "@/screens/home/climate-shortcut";
import { EngineCommand } from "@/screens/home/engine-command";
import { TapCommand } from "@/screens/home/tap-command";

export function CommandGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <View style={styles.row}>
        <TapCommand command="lock" size="large" />
        <TapCommand command="unlock" size="large" />
        <EngineCommand />
      </View>
      <View style={styles.row}>
        <ClimateShortcut />
        <TapCommand command="lightsFlash" size="small" />
        <CommandCard
          content={{ icon: "map-marker", label: t("home.cards.findCar") }}
          size="small"
          onPress={() => navigation.navigate("Tabs", { screen: "Locate" })}
        />
        <CommandCard
          content={{ icon: "chart-line", label: t("home.cards.status") }}
          size="small"
          onPress={() => navigation.navigate("Tabs", { screen: "Status" })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: Spacing.gap },
});
