import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/design-system";

/** While `isRequired`, asks before any navigation removes the screen. */
export function LeaveConfirmation({ isRequired }: { isRequired: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isRequired, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      visible={blockedAction !== null}
      title={t("calibration.discard.title")}
      body={t("calibration.discard.body")}
      confirmLabel={t("calibration.discard.confirm")}
      cancelLabel={t("calibration.discard.cancel")}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
