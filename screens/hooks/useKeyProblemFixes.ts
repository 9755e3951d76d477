import { useNavigation } from "@react-navigation/native";
import { useServices } from "@/composition/ServicesProvider";
import type { PermissionKind } from "@/domain/permissions/PermissionService";
import type { KeyProblem } from "@/domain/proximity/runKeyCheck";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { useFixLocation } from "@/screens/hooks/useFixLocation";

/** The handler of each problem's "Fix" button, or null if nothing can fix it. */
export function useKeyProblemFixes(vehicleId: string) {
  const { permissions, settings, systemSettings } = useServices();
  const navigation = useNavigation();
  const awaitSave = useErrorToast("saveFailed");
  const awaitSettings = useErrorToast("settingsFailed");
  const fixLocation = useFixLocation();

  const fixBluetooth = () => awaitSettings(permissions.fixBluetooth());
  const fixPermission = (kind: PermissionKind) =>
    awaitSettings(permissions.fixPermission(kind));

  return {
    keyMissing: () => navigation.navigate("Scan", { vehicleId }),
    bluetoothOff: fixBluetooth,
    bluetoothRefused: fixBluetooth,
    bluetoothUnsupported: null,
    locationOff: fixLocation,
    locationRefused: fixLocation,
    locationApproximate: fixLocation,
    backgroundLocationRefused: () => fixPermission("backgroundLocation"),
    batteryOptimised: () =>
      awaitSettings(systemSettings.openSettings("batteryOptimisation")),
    notificationsRefused: () => fixPermission("notifications"),
    notificationsDisabled: () =>
      awaitSave(settings.updateSettings({ notificationsEnabled: true })),
  } satisfies Record<KeyProblem, (() => void) | null>;
}
