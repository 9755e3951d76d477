import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CarImage } from "@/components/car/car-image";
import {
  Button,
  Glow,
  IconTile,
  Logo,
  MaxFontScales,
  Screen,
  Sizes,
  Spacing,
  Text,
} from "@/design-system";

const FEATURES = [
  { name: "proximity", icon: "walk" },
  { name: "status", icon: "car-battery" },
  { name: "privacy", icon: "shield-check" },
] as const;

export function WelcomePage({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation();

  return (
    <Screen
      scroll
      footer={
        <Button label={t("onboarding.welcome.start")} onPress={onStart} />
      }
    >
      <View style={styles.brand}>
        <Logo />
        <Text variant="heading">{t("onboarding.appName")}</Text>
      </View>
      <View style={styles.illustration}>
        <Glow />
        <CarImage
          paint="blue"
          angle="side"
          style={[StyleSheet.absoluteFill, styles.car]}
        />
      </View>
      <Text
        role="heading"
        variant="hero"
        maxFontSizeMultiplier={MaxFontScales.none}
      >
        {t("onboarding.welcome.title")}
      </Text>
      <View style={styles.features}>
        {FEATURES.map(({ name, icon }) => (
          <View key={name} accessible style={styles.feature}>
            <IconTile icon={icon} />
            <View style={styles.featureTexts}>
              <Text variant="rowTitle">
                {t(`onboarding.features.${name}.title`)}
              </Text>
              <Text variant="caption">
                {t(`onboarding.features.${name}.body`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    minHeight: Sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.s,
  },
  illustration: {
    flexGrow: 1,
    minHeight: 150,
    marginHorizontal: -Spacing.gutter,
    overflow: "hidden",
  },
  // Crops the image's transparent margin.
  car: { marginHorizontal: -Spacing.gutter },
  features: {
    gap: Spacing.section,
    paddingTop: Spacing.section,
    paddingBottom: Spacing.gutter,
  },
  feature: { flexDirection: "row", alignItems: "center", gap: Spacing.m },
  featureTexts: { flex: 1 },
});
