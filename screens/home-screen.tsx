import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton, Screen, TabHeader } from "@/design-system";
import { ActiveCar } from "@/screens/home/active-car";
import { CommandGrid } from "@/screens/home/command-grid";
import { HomeBanner } from "@/screens/home/home-banner";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";
import { LinkBadge } from "@/screens/shared/link-badge";

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name } = useActiveVehicle();

  const actions = (
    <>
      <IconButton
        icon="history"
        label={t("home.activity")}
        onPress={() => navigation.navigate("Activity")}
      />
      <IconButton
        icon="cog-outline"
        label={t("home.vehicleSettings")}
        onPress={() => navigation.navigate("VehicleSettings")}
      />
    </>
  );
  return (
    <Screen
      scroll
      aboveTabBar
      header={
        <TabHeader
          title={name}
          subtitle={<LinkBadge showsLastSeen />}
          actions={actions}
        />
      }
    >
      <HomeBanner />
      <ActiveCar />
      {/* The key keeps one car's command result off the next car's cards. */}
      <CommandGrid key={id} />
    </Screen>
  );
}
