import type { LocationAccess } from "@/domain/ports/LocationProvider";

export type LocationProblem = "serviceOff" | "refused" | "approximate";

/** What prevents an accurate fix. Null also while `access` is unknown. */
export function findLocationProblem(
  access: LocationAccess | null,
): LocationProblem | null {
  if (access === null) return null;
  // First, because iOS reports every app as denied while the system switch is off.
  if (!access.isServiceEnabled) return "serviceOff";
  if (access.foreground !== "granted") return "refused";
  return access.isPrecise ? null : "approximate";
}
