import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { EmptyGarage } from "@/components/garage/empty-garage";
import { useServices } from "@/composition/ServicesProvider";
import { Button, IconButton, Screen, TabHeader } from "@/design-system";
import { VehicleList } from "@/screens/garage/vehicle-list";

/** Serves both the `Garage` tab and, while there is no car, the `EmptyGarage` route. */
export function GarageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = useStore(
    useServices().vehicles.store,
    ({ vehicles }) => vehicles.length === 0,
  );
  const addButtonProps = {
    icon: "plus",
    label: t("garage.addCar"),
    onPress: () => navigation.navigate("Scan"),
  } as const;

  const header = (
    <TabHeader
      title={t("garage.title")}
      actions={
        <>
          {!isEmpty && <IconButton {...addButtonProps} />}
          <IconButton
            icon="cog-outline"
            label={t("garage.appSettings")}
            onPress={() => navigation.navigate("AppSettings")}
          />
        </>
      }
    />
  );

  if (isEmpty) {
    return (
      <Screen scroll header={header} footer={<Button {...addButtonProps} />}>
        <EmptyGarage />
      </Screen>
    );
  }
  return (
    <Screen aboveTabBar header={header} contentStyle={styles.list}>
      <VehicleList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 0, paddingBottom: 0 },
});
