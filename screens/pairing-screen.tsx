import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import {
  findBannerReason,
  getCodeError,
  getSubmitLabel,
} from "@/components/pairing/pairing-form-view";
import { VehicleDetailsFields } from "@/components/pairing/vehicle-details-fields";
import { useServices } from "@/composition/ServicesProvider";
import { Button, CodeField, Screen, Spacing, Text } from "@/design-system";
import { usePairingAttempt } from "@/screens/hooks/usePairingAttempt";
import { usePairingForm } from "@/screens/hooks/usePairingForm";
import { useResetToHome } from "@/screens/hooks/useResetToHome";
import { PairingFailureBanner } from "@/screens/pairing/pairing-failure-banner";
import { StopPairingSheet } from "@/screens/pairing/stop-pairing-sheet";
import type { StackScreenProps } from "@/screens/routes";
import { BackHeader } from "@/screens/shared/back-header";

export function PairingScreen({ route }: StackScreenProps<"Pairing">) {
  const { moduleName, ...target } = route.params;
  const { t } = useTranslation();
  const { vehicles } = useServices();
  const [savedVehicle] = useState(() => vehicles.findPairedVehicle(target));
  const { status, failure, lockoutRemainingMs, pairModule, clearFailure } =
    usePairingAttempt(target);
  const { form, inputRefs, submitForm } = usePairingForm(
    savedVehicle,
    pairModule,
  );
  useResetToHome(status === "paired");

  // A failure appears below the code, which may have been scrolled out of view.
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (failure !== null) scrollRef.current?.scrollTo({ y: 0 });
  }, [failure]);

  const isPending = status !== "idle";
  const isLockedOut = lockoutRemainingMs > 0;
  const isCodeIncomplete = Boolean(form.touched.code && form.errors.code);
  const bannerReason = findBannerReason(failure, isLockedOut);

  /** The code is incomplete for most of an edit, so only submitting reports that. */
  function changeCode(code: string): void {
    clearFailure();
    void form.setFieldTouched("code", false, false);
    void form.setFieldValue("code", code);
  }

  return (
    <Screen
      scroll
      scrollRef={scrollRef}
      header={<BackHeader title={moduleName} />}
      footer={
        <Button
          label={getSubmitLabel(t, isPending, lockoutRemainingMs)}
          status={isPending ? "pending" : "idle"}
          disabled={isLockedOut}
          onPress={submitForm}
        />
      }
    >
      <Text role="heading" variant="display">
        {t("pairing.form.title")}
      </Text>
      <Text style={styles.body}>{t("pairing.form.body")}</Text>
      <CodeField
        {...getCodeError(t, isCodeIncomplete, failure)}
        ref={inputRefs.code}
        label={t("pairing.form.code")}
        value={form.values.code}
        onChangeText={changeCode}
        disabled={isPending || isLockedOut}
        autoFocus={!isLockedOut}
      />
      {bannerReason && <PairingFailureBanner reason={bannerReason} />}
      <VehicleDetailsFields
        form={form}
        inputRefs={inputRefs}
        disabled={isPending}
      />
      {savedVehicle && (
        <Text variant="caption" style={styles.note}>
          {t("pairing.form.updatesVehicle", { name: savedVehicle.name })}
        </Text>
      )}
      <StopPairingSheet hasUnsavedInput={form.dirty && status !== "paired"} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { marginBottom: Spacing.gap },
  note: { padding: Spacing.xs },
});
