import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/design-system";
import { useLeaveConfirmation } from "@/screens/hooks/useLeaveConfirmation";

/** Asks before the screen is removed while `hasUnsavedInput` is true. */
export function StopPairingSheet({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}) {
  const { t } = useTranslation();
  const { sheetProps } = useLeaveConfirmation(hasUnsavedInput);

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="link-variant-off"
      tone="warning"
      title={t("pairing.discard.title")}
      body={t("pairing.discard.body")}
      confirmLabel={t("pairing.discard.confirm")}
      cancelLabel={t("pairing.discard.cancel")}
    />
  );
}
