import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { SwitchRow } from "@/design-system";
import {
  isProximityActive,
  isProximityPermitted,
} from "@/domain/proximity/isProximityActive";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { BackgroundLocationSheet } from "@/screens/proximity/background-location-sheet";
import { EnableProximitySheet } from "@/screens/proximity/enable-proximity-sheet";
import { ExclusionZoneSheet } from "@/screens/proximity/exclusion-zone-sheet";

/** Turning it on asks for background location, the exclusion zone and a confirmation, in that order. */
export function ProximitySwitch({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { permissions, vehicles } = useServices();
  const awaitSave = useErrorToast("saveFailed");
  const locationAccess = useStore(permissions.store, (state) => state.location);
  const [step, setStep] = useState<"zone" | "confirmation" | null>(null);
  const isPermitted = isProximityPermitted(locationAccess);
  // Derived, because the permission can also be granted in the system settings.
  const visibleStep = step !== null && !isPermitted ? "location" : step;
  const closeSetup = () => setStep(null);
  const showConfirmation = () => setStep("confirmation");

  function handleChange(isOn: boolean) {
    if (isOn) setStep(vehicle.exclusionZone === null ? "zone" : "confirmation");
    else
      void awaitSave(
        vehicles.updateVehicle(vehicle.id, { proximityEnabled: false }),
      );
  }

  return (
    <>
      <SwitchRow
        title={t("proximity.automatic.title")}
        subtitle={
          isPermitted ? undefined : t("proximity.automatic.locationRequired")
        }
        value={isProximityActive(vehicle, locationAccess)}
        onChange={handleChange}
      />
      <BackgroundLocationSheet
        visible={visibleStep === "location"}
        onClose={closeSetup}
      />
      <ExclusionZoneSheet
        visible={visibleStep === "zone"}
        vehicleId={vehicle.id}
        onAnswer={showConfirmation}
        onClose={closeSetup}
      />
      <EnableProximitySheet
        visible={visibleStep === "confirmation"}
        vehicleId={vehicle.id}
        onClose={closeSetup}
      />
    </>
  );
}
