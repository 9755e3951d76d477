import { useTranslation } from "react-i18next";
import { PermissionPage } from "@/components/onboarding/permission-page";
import { UnsupportedPhonePage } from "@/components/onboarding/unsupported-phone-page";
import { WelcomePage } from "@/components/onboarding/welcome-page";
import { useServices } from "@/composition/ServicesProvider";
import { Button, Sheet, useHardwareBack } from "@/design-system";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { useOnboarding } from "@/screens/hooks/useOnboarding";
import type { StackScreenProps } from "@/screens/routes";

export function OnboardingScreen({
  navigation,
}: StackScreenProps<"Onboarding">) {
  const { t } = useTranslation();
  const { crashReporter, settings, systemSettings } = useServices();
  const awaitSettings = useErrorToast("settingsFailed");
  const {
    step,
    isPending,
    bluetoothAnswer,
    requestPermission,
    showNextStep,
    showPreviousStep,
  } = useOnboarding(finishOnboarding);
  useHardwareBack(showPreviousStep);
  const isBlocked = bluetoothAnswer === "unauthorised";

  /** Does not wait for the write: if it fails, Onboarding only repeats until a car is paired. */
  function finishOnboarding(): void {
    navigation.replace("EmptyGarage");
    settings
      .updateSettings({ hasCompletedOnboarding: true })
      .catch((error) => crashReporter.reportError(error));
  }

  if (step === "welcome") return <WelcomePage onStart={showNextStep} />;
  if (bluetoothAnswer === "unsupported")
    return <UnsupportedPhonePage onBack={showPreviousStep} />;
  return (
    <>
      <PermissionPage
        step={step}
        isPending={isPending}
        isBlocked={isBlocked}
        onContinue={() => requestPermission(step)}
        onSkip={showNextStep}
      />
      <Sheet
        visible={isBlocked}
        icon="bluetooth-off"
        tone="danger"
        title={t("onboarding.bluetoothRefused.title")}
        body={t("onboarding.bluetoothRefused.body")}
      >
        <Button
          label={t("common.openSettings")}
          onPress={() => awaitSettings(systemSettings.openSettings("app"))}
        />
      </Sheet>
    </>
  );
}
