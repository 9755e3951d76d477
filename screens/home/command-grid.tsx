import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CommandCard } from "@/components/commands/command-card";
import { Sizes, Spacing } from "@/design-system";
import { ClimateShortcut } from "@/screens/home/climate-shortcut";
import { EngineCommand } from "@/screens/home/engine-command";
import { TapCommand } from "@/screens/home/tap-command";

/** Two rows of the parent's column, which shrink with the car on a short screen. */
export function CommandGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <View style={[styles.row, styles.largeRow]}>
        <TapCommand command="lock" size="large" />
        <TapCommand command="unlock" size="large" />
        <EngineCommand />
      </View>
      <View style={[styles.row, styles.smallRow]}>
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
  row: { flexDirection: "row", flexShrink: 1, gap: Spacing.gap },
  largeRow: { flexBasis: Sizes.commandCard, minHeight: 80 },
  smallRow: { flexBasis: Sizes.commandCardSmall, minHeight: 64 },
});
