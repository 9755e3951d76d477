import { useEffect, useState } from "react";
import { useServices } from "@/composition/ServicesProvider";
import { watchRecentFix } from "@/domain/parking/watchRecentFix";
import type { LocationFix } from "@/domain/ports/LocationProvider";
import { useIsScreenVisible } from "@/screens/hooks/useIsScreenVisible";
import { useLocationProblem } from "@/screens/hooks/useLocationProblem";

/** Watches the phone's position while the screen is visible. `phone` is null without a recent fix. */
export function usePhonePosition() {
  const { clock, location } = useServices();
  const isVisible = useIsScreenVisible();
  const problem = useLocationProblem();
  const [phone, setPhone] = useState<LocationFix | null>(null);
  const canLocatePhone = problem === null || problem === "approximate";

  useEffect(() => {
    if (!isVisible || !canLocatePhone) return;
    const unsubscribe = watchRecentFix(location, clock, setPhone);
    return () => {
      unsubscribe();
      setPhone(null);
    };
  }, [canLocatePhone, clock, isVisible, location]);

  return { phone, canLocatePhone };
}
