import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner, Colors, Radius } from "@/design-system";
import { useFixLocation } from "@/screens/hooks/useFixLocation";
import { useLocationProblem } from "@/screens/hooks/useLocationProblem";

export function LocationBanner() {
  const { t } = useTranslation();
  const problem = useLocationProblem();
  const fixLocation = useFixLocation();
  if (problem === null) return null;

  return (
    <View style={styles.background}>
      <Banner
        tone="warning"
        icon={
          problem === "approximate" ? "map-marker-radius" : "map-marker-off"
        }
        title={t(`locate.problems.${problem}.title`)}
        body={t(`locate.problems.${problem}.body`)}
        action={{ label: t("common.fix"), onPress: fixLocation }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The banner's tint is translucent, and the map is behind it.
  background: {
    borderRadius: Radius.button,
    backgroundColor: Colors.background,
  },
});
