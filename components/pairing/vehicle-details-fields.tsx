import type { FormikProps } from "formik";
import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { getVehicleFieldError } from "@/components/vehicle/field-error-view";
import { getFuelTypeOptions } from "@/components/vehicle/fuel-type-view";
import { FieldLabel, SegmentedControl, TextField } from "@/design-system";
import type { PairingFormInput } from "@/domain/pairing/pairingFormSchema";

type TextFieldName = "name" | "plate";

interface VehicleDetailsFieldsProps {
  form: FormikProps<PairingFormInput>;
  inputRefs: Record<TextFieldName, RefObject<TextInput | null>>;
  disabled: boolean;
}

export function VehicleDetailsFields({
  form,
  inputRefs,
  disabled,
}: VehicleDetailsFieldsProps) {
  const { t } = useTranslation();

  function getTextFieldProps(field: TextFieldName) {
    const value = form.values[field];
    // An empty field is not an error until the owner submits.
    const showsError = form.submitCount > 0 || value.trim() !== "";
    return {
      ref: inputRefs[field],
      value,
      onChangeText: (text: string) => form.setFieldValue(field, text),
      error: showsError
        ? getVehicleFieldError(t, form.errors[field])
        : undefined,
      editable: !disabled,
      autoCorrect: false,
      autoComplete: "off",
      enterKeyHint: "done",
    } as const;
  }

  return (
    <>
      <TextField
        {...getTextFieldProps("name")}
        label={t("vehicle.fields.name")}
      />
      <FieldLabel>{t("vehicle.fields.fuelType")}</FieldLabel>
      <SegmentedControl
        label={t("vehicle.fields.fuelType")}
        options={getFuelTypeOptions(t)}
        value={form.values.fuelType}
        disabled={disabled}
        onChange={(fuelType) => form.setFieldValue("fuelType", fuelType)}
      />
      <TextField
        {...getTextFieldProps("plate")}
        label={t("pairing.form.plate")}
        placeholder={t("pairing.form.platePlaceholder")}
        autoCapitalize="characters"
      />
    </>
  );
}
