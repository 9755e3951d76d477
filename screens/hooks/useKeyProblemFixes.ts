import { useNavigation } from "@react-navigation/native";
import { useServices } from "@/composition/ServicesProvider";
import type { PermissionKind } from "@/domain/permissions/PermissionService";
import type { SettingsPage } from "@/domain/ports/SystemSettings";
import type { KeyProblem } from "@/domain/proximity/runKeyCheck";
import { useErrorToast } from "@/screens/hooks/useErrorToast";

/** The handler of each problem's "Fix" button, or null if nothing can fix it. */
export function useKeyProblemFixes(vehicleId: string) {
  const { permissions, settings, systemSettings } = useServices();
  const navigation = useNavigation();
  const awaitSave = useErrorToast("saveFailed");
  const awaitSettings = useErrorToast("settingsFailed");

  const fixBluetooth = () => awaitSettings(permissions.fixBluetooth());
  const fixPermission = (kind: PermissionKind) =>
    awaitSettings(permissions.fixPermission(kind));
  const openSettings = (page: SettingsPage) =>
    awaitSettings(systemSettings.openSettings(page));

  return {
    keyMissing: () => navigation.navigate("Scan", { vehicleId }),
    bluetoothOff: fixBluetooth,
    bluetoothRefused: fixBluetooth,
    bluetoothUnsupported: null,
    locationOff: () => openSettings("location"),
    locationRefused: () => fixPermission("location"),
    locationApproximate: () => openSettings("app"),
    backgroundLocationRefused: () => fixPermission("backgroundLocation"),
    batteryOptimised: () => openSettings("batteryOptimisation"),
    notificationsRefused: () => fixPermission("notifications"),
    notificationsDisabled: () =>
      awaitSave(settings.updateSettings({ notificationsEnabled: true })),
  } satisfies Record<KeyProblem, (() => void) | null>;
}
