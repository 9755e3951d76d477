import { useTranslation } from "react-i18next";
import { StatusBadge } from "@/design-system";
import { hasReadyMode } from "@/domain/vehicles/Vehicle";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";
import { useVehicleState } from "@/screens/hooks/useVehicleState";

export function EngineBadge() {
  const { t } = useTranslation();
  const wording = hasReadyMode(useActiveVehicle().fuelType)
    ? "readyMode"
    : "engine";
  const isEngineOn = useVehicleState((state) => state?.engineOn);

  return (
    <StatusBadge
      label={t(`climate.${wording}.${isEngineOn ? "on" : "off"}`)}
      tone={isEngineOn ? "success" : "neutral"}
    />
  );
}
