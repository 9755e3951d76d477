import { useTranslation } from "react-i18next";
import { FormSheet } from "@/components/forms/form-sheet";
import { AlertLimitFields } from "@/components/settings/alert-limit-fields";
import { getLimitRowView } from "@/components/settings/alert-limit-view";
import { useServices } from "@/composition/ServicesProvider";
import { Row } from "@/design-system";
import type { ThresholdAlertKind } from "@/domain/alerts/AlertRule";
import {
  createAlertLimitInput,
  createAlertLimitSchema,
  parseAlertLimitInput,
} from "@/domain/alerts/createAlertLimitSchema";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { useAlertRule } from "@/screens/hooks/useAlertRule";
import { useSheetForm } from "@/screens/hooks/useSheetForm";
import { useTemperatureUnit } from "@/screens/hooks/useTemperatureUnit";

interface AlertLimitRowProps {
  vehicle: Vehicle;
  kind: ThresholdAlertKind;
}

/** An alert with a limit. Its sheet edits both the switch and the limit. */
export function AlertLimitRow({ vehicle, kind }: AlertLimitRowProps) {
  const { t } = useTranslation();
  const { alertRules } = useServices();
  const rule = useAlertRule(vehicle.id, kind);
  const temperatureUnit = useTemperatureUnit();
  const context = { kind, fuelType: vehicle.fuelType, temperatureUnit };
  const view = getLimitRowView(t, rule, context);
  const { form, isOpen, openSheet, closeSheet } = useSheetForm({
    savedValues: createAlertLimitInput(rule, context),
    validationSchema: createAlertLimitSchema(context),
    saveValues: (input) =>
      alertRules.updateRule(
        vehicle.id,
        kind,
        parseAlertLimitInput(input, context),
      ),
  });

  return (
    <>
      <Row {...view} onPress={openSheet} />
      <FormSheet
        visible={isOpen}
        title={view.title}
        form={form}
        onClose={closeSheet}
      >
        <AlertLimitFields form={form} context={context} />
      </FormSheet>
    </>
  );
}
