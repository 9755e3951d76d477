import type { LocationObject } from "expo-location";
import type { LocationFix } from "@/domain/ports/LocationProvider";

/** Returns null if the accuracy is unknown, or negative, which marks an invalid position on iOS. */
export function parseLocationFix({
  coords,
  timestamp,
}: LocationObject): LocationFix | null {
  if (coords.accuracy === null || coords.accuracy < 0) return null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    at: Math.round(timestamp),
  };
}
