import type { PermissionResponse } from "expo";
import type { PermissionStatus } from "@/domain/ports/PermissionStatus";

export function parsePermissionStatus({
  status,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  return status === "denied" && !canAskAgain ? "blocked" : status;
}
