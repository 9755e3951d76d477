import { useLayoutEffect } from "react";
import { useStore } from "zustand";
import { findScanProblem } from "@/components/pairing/scan-problem-view";
import { useServices } from "@/composition/ServicesProvider";
import { isLocationAvailable } from "@/domain/permissions/PermissionService";
import { useIsScreenVisible } from "@/screens/hooks/useIsScreenVisible";

/** Scans while the screen is visible and Bluetooth is on, and starts again when either returns. */
export function useModuleScan() {
  const { bluetooth, permissions, scanner } = useServices();
  const bluetoothState = useStore(
    bluetooth.store,
    (state) => state.bluetoothState,
  );
  const status = useStore(scanner.store, (state) => state.status);
  const problem = useStore(scanner.store, (state) =>
    findScanProblem(state, bluetoothState),
  );
  const canScan = useIsScreenVisible() && bluetoothState === "on";

  // A layout effect, so that the previous scan's outcome is never painted.
  useLayoutEffect(() => {
    bluetooth.startMonitoring();
    if (!canScan) return;
    scanner.startScan();
    const unsubscribe = permissions.store.subscribe((permissionState) => {
      const { errorCode } = scanner.store.getState();
      if (
        errorCode === "locationRequired" &&
        isLocationAvailable(permissionState)
      )
        scanner.startScan();
    });
    return () => {
      unsubscribe();
      scanner.stopScan();
    };
  }, [bluetooth, canScan, permissions, scanner]);

  return { status, problem };
}
