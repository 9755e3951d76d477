import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ConfirmSheet } from "@/design-system";

/** Asks before the screen is removed while `hasUnsavedInput` is true. */
export function StopPairingSheet({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ConfirmSheet
      visible={blockedAction !== null}
      icon="link-variant-off"
      tone="warning"
      title={t("pairing.discard.title")}
      body={t("pairing.discard.body")}
      confirmLabel={t("pairing.discard.confirm")}
      cancelLabel={t("pairing.discard.cancel")}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
