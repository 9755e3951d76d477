import type { FormikProps } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getLimitFieldView } from "@/components/settings/alert-limit-view";
import {
  Colors,
  Radius,
  Sizes,
  Spacing,
  SwitchRow,
  Text,
  TextButton,
  TextField,
} from "@/design-system";
import {
  type AlertLimitInput,
  createAlertLimitInput,
  isIntegerLimit,
  type LimitContext,
} from "@/domain/alerts/createAlertLimitSchema";

interface AlertLimitFieldsProps {
  form: FormikProps<AlertLimitInput>;
  context: LimitContext;
}

export function AlertLimitFields({ form, context }: AlertLimitFieldsProps) {
  const { t } = useTranslation();
  const { enabled, limit, initialThreshold } = form.values;
  // A partly typed number is out of range, so errors wait for the first attempt to save.
  const errorCode = form.submitCount > 0 ? form.errors.limit : undefined;
  const view = getLimitFieldView(t, context, errorCode);
  const defaultInput = createAlertLimitInput(
    { enabled, threshold: null },
    context,
  );
  const isDefault = initialThreshold === null && limit === defaultInput.limit;

  return (
    <>
      <View style={styles.switchRow}>
        <SwitchRow
          title={t("vehicleSettings.limits.enabled")}
          subtitle={t(`vehicleSettings.limits.${context.kind}.condition`)}
          value={enabled}
          onChange={(value) => form.setFieldValue("enabled", value)}
        />
      </View>
      <TextField
        surface="card"
        label={view.label}
        value={limit}
        error={view.error}
        inputMode={isIntegerLimit(context) ? "numeric" : "decimal"}
        enterKeyHint="done"
        onChangeText={form.handleChange("limit")}
        onSubmitEditing={form.submitForm}
      />
      <View style={styles.footer}>
        <View style={styles.hints}>
          {!view.error && <Text variant="caption">{view.rangeHint}</Text>}
          <Text variant="caption">{view.defaultHint}</Text>
        </View>
        {!isDefault && (
          <TextButton
            label={t("vehicleSettings.limits.useDefault")}
            onPress={() => form.setValues(defaultInput)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: {
    overflow: "hidden",
    marginTop: Spacing.xs,
    borderRadius: Radius.field,
    backgroundColor: Colors.raised,
  },
  footer: {
    minHeight: Sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.m,
    paddingHorizontal: Spacing.xs,
  },
  hints: { flex: 1 },
});
