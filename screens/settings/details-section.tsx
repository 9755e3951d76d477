import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "@/components/forms/form-sheet";
import { PaintPicker } from "@/components/settings/paint-picker";
import { VehicleDetailField } from "@/components/settings/vehicle-detail-field";
import { useServices } from "@/composition/ServicesProvider";
import { Row, RowGroup } from "@/design-system";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import {
  parseVehicleDetails,
  type VehicleDetailsInput,
  vehicleDetailsSchema,
} from "@/domain/vehicles/vehicleDetailsSchema";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { useSheetForm } from "@/screens/hooks/useSheetForm";

type DetailField = keyof VehicleDetailsInput;

export function DetailsSection({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { vehicles } = useServices();
  const awaitSave = useErrorToast("saveFailed");
  const { id, name, plate, fuelType } = vehicle;
  const [editedField, setEditedField] = useState<DetailField>("name");
  const { form, isOpen, openSheet, closeSheet } = useSheetForm({
    savedValues: { name, plate: plate ?? "", fuelType },
    validationSchema: vehicleDetailsSchema,
    saveValues: (input) =>
      vehicles.updateVehicle(id, parseVehicleDetails(input)),
  });

  function editField(field: DetailField) {
    setEditedField(field);
    openSheet();
  }

  return (
    <>
      <RowGroup>
        <Row
          title={t("vehicle.fields.name")}
          value={name}
          onPress={() => editField("name")}
        />
        <Row
          title={t("vehicle.fields.plate")}
          value={plate ?? t("vehicleSettings.noPlate")}
          onPress={() => editField("plate")}
        />
        <Row
          title={t("vehicle.fields.fuelType")}
          value={t(`vehicle.fuelTypes.${fuelType}`)}
          onPress={() => editField("fuelType")}
        />
        <PaintPicker
          value={vehicle.paint}
          onChange={(paint) => awaitSave(vehicles.updateVehicle(id, { paint }))}
        />
      </RowGroup>
      <FormSheet
        visible={isOpen}
        title={t(`vehicleSettings.detailTitles.${editedField}`)}
        form={form}
        onClose={closeSheet}
      >
        <VehicleDetailField form={form} field={editedField} />
      </FormSheet>
    </>
  );
}
