import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useServices } from "@/composition/ServicesProvider";
import { SECOND_MS } from "@/core/durations";
import { Icon, Rings, Spacing, Text, TextStyles } from "@/design-system";
import type { ScanState } from "@/domain/pairing/ModuleScanner";
import { useCurrentTime } from "@/screens/hooks/useCurrentTime";

const MAX_RINGS_SIZE = 250;
/** Leaves room for the first modules on a short screen. */
const RINGS_TO_WINDOW_RATIO = 0.3;

export function ScanProgress({ status }: Pick<ScanState, "status">) {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const isScanning = status === "scanning";
  const isFinished = status === "finished";
  useCurrentTime(isScanning ? SECOND_MS : null);
  const seconds = Math.ceil(scanner.getRemainingMs() / SECOND_MS);

  return (
    <View style={styles.progress}>
      <Rings
        size={Math.min(windowHeight * RINGS_TO_WINDOW_RATIO, MAX_RINGS_SIZE)}
        pulsing={isScanning}
      >
        <Icon name="bluetooth" size={52} color="accent" />
      </Rings>
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {t(isFinished ? "pairing.scan.finished" : "pairing.scan.scanning")}
      </Text>
      <Text variant="mono" align="center" style={styles.caption}>
        {isScanning && t("pairing.scan.remaining", { seconds })}
        {isFinished && t("pairing.scan.finishedCaption")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: Spacing.xl, paddingBottom: Spacing.gap },
  title: { marginTop: Spacing.xl, marginBottom: Spacing.gap },
  caption: { minHeight: TextStyles.mono.lineHeight },
});
