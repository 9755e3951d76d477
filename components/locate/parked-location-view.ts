import type { TFunction } from "i18next";
import { createShareUrl, formatCoordinates } from "@/domain/parking/mapUrls";
import type { ParkedLocation } from "@/domain/parking/ParkedLocation";
import type { LocationFix } from "@/domain/ports/LocationProvider";
import { formatAge } from "@/i18n/formatAge";

export function formatParkedCaption(
  t: TFunction,
  { at, accuracyM }: LocationFix,
  nowMs: number,
): string {
  return t("locate.parked", {
    age: formatAge(t, nowMs - at),
    accuracyM: Math.ceil(accuracyM),
  });
}

export function formatShareText(
  t: TFunction,
  vehicleName: string,
  location: ParkedLocation,
): string {
  const lines = [
    t("locate.coordinates.shareText", {
      name: vehicleName,
      coordinates: formatCoordinates(location),
    }),
    location.mayHaveMoved ? t("locate.mayHaveMoved") : "",
    location.note,
    createShareUrl(location),
  ];
  return lines.filter((line) => line !== "").join("\n");
}
