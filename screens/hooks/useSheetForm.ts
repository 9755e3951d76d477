import { type FormikValues, useFormik } from "formik";
import { useState } from "react";
import { Keyboard } from "react-native";
import type { Schema } from "yup";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

interface SheetFormOptions<Values> {
  savedValues: Values;
  validationSchema: Schema;
  saveValues: (values: Values) => Promise<void>;
}

/** A form that opens with `savedValues` and closes once saved. After a failed save it stays open with its values. */
export function useSheetForm<Values extends FormikValues>({
  savedValues,
  validationSchema,
  saveValues,
}: SheetFormOptions<Values>) {
  const awaitSave = useErrorToast("saveFailed");
  const [isOpen, setIsOpen] = useState(false);
  const form = useFormik({
    initialValues: savedValues,
    validationSchema,
    onSubmit: async (values) => {
      if (await awaitSave(saveValues(values))) closeSheet();
    },
  });

  function openSheet() {
    form.resetForm({ values: savedValues });
    setIsOpen(true);
  }

  function closeSheet() {
    Keyboard.dismiss();
    setIsOpen(false);
  }

  return { form, isOpen, openSheet, closeSheet };
}
