import type { FormikProps } from "formik";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button, ConfirmSheet, Sheet, Spacing } from "@/design-system";

interface FormSheetProps {
  visible: boolean;
  title: string;
  form: Pick<FormikProps<unknown>, "dirty" | "isSubmitting" | "submitForm">;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with Cancel and Save, which asks before it discards unsaved changes. */
export function FormSheet({
  visible,
  title,
  form,
  onClose,
  children,
}: FormSheetProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (form.isSubmitting) return;
    Keyboard.dismiss();
    if (form.dirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  function discardChanges() {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <>
      <Sheet
        visible={visible && !isConfirmingDiscard}
        title={title}
        onClose={requestClose}
      >
        {children}
        {/* Side by side, so that both fit above the keyboard on a small phone. */}
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t("common.cancel")}
            onPress={requestClose}
            style={styles.action}
          />
          <Button
            label={t("common.save")}
            status={form.isSubmitting ? "pending" : "idle"}
            onPress={form.submitForm}
            style={styles.action}
          />
        </View>
      </Sheet>
      <ConfirmSheet
        visible={isConfirmingDiscard}
        tone="danger"
        title={t("common.discard.title")}
        body={t("common.discard.body")}
        confirmLabel={t("common.discard.confirm")}
        cancelLabel={t("common.discard.cancel")}
        onConfirm={discardChanges}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: Spacing.gap, marginTop: Spacing.s },
  action: { flex: 1 },
});
