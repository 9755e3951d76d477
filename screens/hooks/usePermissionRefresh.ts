import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useServices } from "@/composition/ServicesProvider";

/** Re-reads the permissions on focus: Android's quick settings switch location off without a foreground event. */
export function usePermissionRefresh(): void {
  const { permissions } = useServices();
  useFocusEffect(
    useCallback(() => void permissions.refreshPermissions(), [permissions]),
  );
}
