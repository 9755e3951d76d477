import { useFormik } from "formik";
import { useRef } from "react";
import { Keyboard, type TextInput } from "react-native";
import { getInitialValues } from "@/components/pairing/pairing-form-view";
import {
  type PairingFormInput,
  pairingFormSchema,
} from "@/domain/pairing/pairingFormSchema";
import type { VehicleDetails } from "@/domain/vehicles/Vehicle";

const TEXT_FIELDS = ["code", "name", "plate"] as const;

/** `submitForm` calls `onSubmit` with valid input, and focuses the first invalid field otherwise. */
export function usePairingForm(
  savedVehicle: VehicleDetails | null,
  onSubmit: (input: PairingFormInput) => Promise<void>,
) {
  const form = useFormik({
    initialValues: getInitialValues(savedVehicle),
    validationSchema: pairingFormSchema,
    onSubmit,
  });
  const inputRefs = {
    code: useRef<TextInput>(null),
    name: useRef<TextInput>(null),
    plate: useRef<TextInput>(null),
  };

  async function submitForm(): Promise<void> {
    const errors = await form.validateForm();
    const invalidField = TEXT_FIELDS.find((field) => field in errors);
    if (invalidField === undefined) Keyboard.dismiss();
    else inputRefs[invalidField].current?.focus();
    await form.submitForm();
  }

  return { form, inputRefs, submitForm };
}
