import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "@/composition/ServicesProvider";
import type { Coordinates } from "@/domain/ports/LocationProvider";
import { requestZoneCentre } from "@/domain/proximity/requestZoneCentre";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

interface ZoneCaptureOptions {
  vehicleId: string;
  /** Turning this off cancels a capture that is waiting for a fix. */
  isEnabled: boolean;
  onSave: () => void;
}

/** Saves the phone's present position as the centre of the vehicle's exclusion zone. */
export function useZoneCapture({
  vehicleId,
  isEnabled,
  onSave,
}: ZoneCaptureOptions) {
  const { clock, location, vehicles } = useServices();
  const awaitSave = useErrorToast("saveFailed");
  const [status, setStatus] = useState<"idle" | "locating" | "noFix">("idle");
  if (!isEnabled && status !== "idle") setStatus("idle");

  const handleResult = useEffectEvent(
    async (exclusionZone: Coordinates | null) => {
      if (exclusionZone === null) return setStatus("noFix");
      const isSaved = await awaitSave(
        vehicles.updateVehicle(vehicleId, { exclusionZone }),
      );
      setStatus("idle");
      if (isSaved) onSave();
    },
  );

  useEffect(() => {
    if (status === "locating")
      return requestZoneCentre({ clock, location }, handleResult);
  }, [clock, location, status]);

  return { status, startCapture: () => setStatus("locating") };
}
