import type { FormikProps } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getVehicleFieldError } from "@/components/vehicle/field-error-view";
import { getFuelTypeOptions } from "@/components/vehicle/fuel-type-view";
import { SegmentedControl, Spacing, Text, TextField } from "@/design-system";
import type { VehicleDetailsInput } from "@/domain/vehicles/vehicleDetailsSchema";

interface VehicleDetailFieldProps {
  form: FormikProps<VehicleDetailsInput>;
  field: keyof VehicleDetailsInput;
}

export function VehicleDetailField({ form, field }: VehicleDetailFieldProps) {
  const { t } = useTranslation();
  const label = t(`vehicle.fields.${field}`);

  if (field === "fuelType") {
    return (
      <>
        <Text style={styles.hint}>{t("vehicleSettings.fuelTypeHint")}</Text>
        <SegmentedControl
          surface="card"
          label={label}
          options={getFuelTypeOptions(t)}
          value={form.values.fuelType}
          onChange={(fuelType) => form.setFieldValue("fuelType", fuelType)}
        />
      </>
    );
  }

  const isPlate = field === "plate";
  return (
    <TextField
      surface="card"
      label={label}
      value={form.values[field]}
      error={getVehicleFieldError(t, form.errors[field])}
      placeholder={isPlate ? t("vehicleSettings.platePlaceholder") : undefined}
      autoCapitalize={isPlate ? "characters" : "sentences"}
      autoCorrect={false}
      autoFocus
      enterKeyHint="done"
      onChangeText={form.handleChange(field)}
      onSubmitEditing={form.submitForm}
    />
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: Spacing.s },
});
