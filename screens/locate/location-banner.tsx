import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/composition/ServicesProvider";
import { Banner, Colors, Radius } from "@/design-system";
import type { LocationProblem } from "@/domain/parking/findLocationProblem";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { useLocationProblem } from "@/screens/hooks/useLocationProblem";

export function LocationBanner() {
  const { t } = useTranslation();
  const { permissions, systemSettings } = useServices();
  const problem = useLocationProblem();
  const runWithErrorToast = useErrorToast("settingsFailed");
  if (problem === null) return null;

  const fixActions: Record<LocationProblem, () => Promise<void>> = {
    serviceOff: () => systemSettings.openSettings("location"),
    refused: () => permissions.fixPermission("location"),
    approximate: () => systemSettings.openSettings("app"),
  };

  return (
    <View style={styles.background}>
      <Banner
        tone="warning"
        icon={
          problem === "approximate" ? "map-marker-radius" : "map-marker-off"
        }
        title={t(`locate.problems.${problem}.title`)}
        body={t(`locate.problems.${problem}.body`)}
        action={{
          label: t("common.fix"),
          onPress: () => runWithErrorToast(fixActions[problem]()),
        }}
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
