import { useServices } from "@/composition/ServicesProvider";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

/** Returns the handler of a "Fix" button for the current location problem. */
export function useFixLocation() {
  const { permissions } = useServices();
  const awaitSettings = useErrorToast("settingsFailed");

  return () => awaitSettings(permissions.fixLocation());
}
