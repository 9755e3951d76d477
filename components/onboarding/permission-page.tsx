import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Icon,
  type IconName,
  MaxFontScales,
  Rings,
  Screen,
  Sizes,
  Spacing,
  StepProgress,
  Text,
  useAnnouncement,
} from "@/design-system";
import {
  PERMISSION_STEPS,
  type PermissionStep,
} from "@/domain/permissions/onboardingSteps";

interface PermissionPageProps {
  step: PermissionStep;
  /** True while the system prompt is open. */
  isPending: boolean;
  /** Hides the text, which the blocking card would cut in half. */
  isBlocked: boolean;
  onContinue: () => void;
  onSkip: () => void;
}

const STEP_ICONS: Record<PermissionStep, IconName> = {
  bluetooth: "bluetooth",
  location: "map-marker",
  backgroundLocation: "map-marker-radius",
  notifications: "bell-ring",
};

export function PermissionPage({
  step,
  isPending,
  isBlocked,
  onContinue,
  onSkip,
}: PermissionPageProps) {
  const { t } = useTranslation();
  const stepNumber = PERMISSION_STEPS.indexOf(step) + 1;
  const stepCount = PERMISSION_STEPS.length;
  const title = t(`onboarding.steps.${step}.title`);
  const body = t(`onboarding.steps.${step}.body`);
  // A screen reader's focus stays on Continue from one step to the next.
  useAnnouncement(title, body);

  return (
    <Screen
      scroll
      header={
        <StepProgress
          label={t("onboarding.progress", { stepNumber, stepCount })}
          currentStep={stepNumber}
          stepCount={stepCount}
        />
      }
      footer={
        <>
          <Button
            label={t("common.continue")}
            status={isPending ? "pending" : "idle"}
            onPress={onContinue}
          />
          {step === "bluetooth" ? (
            <View style={styles.requirement}>
              <Text
                variant="caption"
                align="center"
                maxFontSizeMultiplier={MaxFontScales.compact}
              >
                {t("onboarding.bluetoothRequired")}
              </Text>
            </View>
          ) : (
            <Button
              label={t("common.notNow")}
              variant="ghost"
              disabled={isPending}
              onPress={onSkip}
            />
          )}
        </>
      }
    >
      <View style={styles.illustration}>
        <Rings size={290}>
          <Icon name={STEP_ICONS[step]} size={58} color="accent" />
        </Rings>
      </View>
      <View style={[styles.texts, isBlocked && styles.hidden]}>
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MaxFontScales.none}
        >
          {title}
        </Text>
        <Text>{body}</Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: {
    height: 170,
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: Spacing.s,
  },
  texts: { gap: Spacing.gap, marginBottom: Spacing.xl },
  hidden: { opacity: 0 },
  // As tall as "Not now", so that Continue does not move between steps.
  requirement: { minHeight: Sizes.touchTarget, justifyContent: "center" },
});
