import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { CommandCard } from "@/components/commands/command-card";
import { formatDegrees } from "@/domain/settings/temperature";
import { useCommandFeedback } from "@/screens/hooks/useCommandFeedback";
import { useIsConnected } from "@/screens/hooks/useIsConnected";
import { useTemperatureUnit } from "@/screens/hooks/useTemperatureUnit";
import { useVehicleState } from "@/screens/hooks/useVehicleState";

/** Opens Climate, and shows the target temperature while climate is on. */
export function ClimateShortcut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unit = useTemperatureUnit();
  const isConnected = useIsConnected();
  const isPending = useCommandFeedback("climate").status === "pending";
  const temperature = useVehicleState((state) =>
    state?.climateOn ? formatDegrees(state.targetTempC, unit) : undefined,
  );

  return (
    <CommandCard
      content={{
        icon: "fan",
        label: temperature
          ? t("home.cards.climateTarget", { temperature })
          : t("home.cards.climate"),
        color: temperature ? "onInverseSuccess" : "onInverse",
        isPending,
      }}
      accessibilityLabel={
        temperature && t("home.cards.climateOn", { temperature })
      }
      size="small"
      disabled={!isConnected}
      onPress={() => navigation.navigate("Climate")}
    />
  );
}
