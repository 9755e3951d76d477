import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CarImage } from "@/components/car/car-image";
import { EmptyState, Spacing } from "@/design-system";

export function EmptyGarage() {
  const { t } = useTranslation();

  return (
    <EmptyState
      title={t("garage.empty.title")}
      body={t("garage.empty.body")}
      illustration={
        <CarImage paint="white" angle="side" style={styles.image} />
      }
    />
  );
}

const styles = StyleSheet.create({
  image: {
    height: 222,
    marginHorizontal: -Spacing.gutter,
    marginVertical: -Spacing.gutter,
    opacity: 0.32,
  },
});
