import { useFormik } from "formik";
import { useEffect, useEffectEvent, useState } from "react";
import { shallow } from "zustand/shallow";
import { useServices } from "@/composition/ServicesProvider";
import { useTimeout } from "@/design-system";
import { thresholdsSchema } from "@/domain/proximity/thresholdsSchema";
import type { ProximityThresholds, Vehicle } from "@/domain/vehicles/Vehicle";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { useIsScreenVisible } from "@/screens/hooks/useIsScreenVisible";

/** Longer than a held stepper's repeat interval, so that one hold is one write. */
export const SAVE_DELAY_MS = 400;

/** Saves valid thresholds shortly after the last change, and at once when the screen is hidden. */
export function useThresholdForm({ id, unlockRssi, lockRssi }: Vehicle) {
  const { vehicles } = useServices();
  const awaitSave = useErrorToast("saveFailed");
  const isVisible = useIsScreenVisible();
  // A gap that is too small invalidates both fields, but only this one shows the error.
  const [lastChangedName, setLastChangedName] =
    useState<keyof ProximityThresholds>();
  const savedValues = { unlockRssi, lockRssi };
  const form = useFormik<ProximityThresholds>({
    initialValues: savedValues,
    validationSchema: thresholdsSchema,
    onSubmit: async (values, { resetForm }) => {
      if (shallow(values, savedValues)) return;
      const isSaved = await awaitSave(vehicles.updateVehicle(id, values));
      if (!isSaved) resetForm({ values: savedValues });
    },
  });
  const saveTimeout = useTimeout(form.submitForm);

  // Not `enableReinitialize`, with which a slow write would undo the steps made since it began.
  const loadSavedValues = useEffectEvent(() =>
    form.resetForm({ values: savedValues }),
  );
  const flushChanges = useEffectEvent(() => {
    saveTimeout.cancelTimer();
    void form.submitForm();
  });
  useEffect(() => {
    if (!isVisible) return;
    loadSavedValues();
    return () => flushChanges();
  }, [isVisible]);

  function getRowProps(name: keyof ProximityThresholds) {
    return {
      name,
      rssi: form.values[name],
      hasError: name === lastChangedName && name in form.errors,
      onChange: (rssi: number) => {
        setLastChangedName(name);
        void form.setFieldValue(name, rssi);
        saveTimeout.startTimer(SAVE_DELAY_MS);
      },
    };
  }

  return { getRowProps };
}
