import { useServices } from "@/composition/ServicesProvider";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { useLocationProblem } from "@/screens/hooks/useLocationProblem";

/** Returns the handler of a "Fix" button for the current location problem. */
export function useFixLocation() {
  const { permissions, systemSettings } = useServices();
  const problem = useLocationProblem();
  const awaitSettings = useErrorToast("settingsFailed");

  return () =>
    awaitSettings(
      problem === "approximate"
        ? systemSettings.openSettings("app")
        : permissions.fixLocation(),
    );
}
