import type { AppInfo } from "@/domain/ports/AppInfo";
import type { Coordinates } from "@/domain/ports/LocationProvider";

/** A resolution of about 1 m. */
const DECIMAL_COUNT = 5;

/** `toFixed` never yields an exponent or a decimal comma, which maps apps reject. */
export function formatCoordinates(
  { lat, lng }: Coordinates,
  separator = ", ",
): string {
  return [lat, lng]
    .map((degrees) => degrees.toFixed(DECIMAL_COUNT))
    .join(separator);
}

export function createWalkingUrl(
  destination: Coordinates,
  platform: AppInfo["platform"],
): string {
  const coordinates = formatCoordinates(destination, ",");
  return platform === "ios"
    ? `https://maps.apple.com/?daddr=${coordinates}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=walking`;
}

/** Opens on any device, because the recipient's platform is unknown. */
export function createShareUrl(position: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${formatCoordinates(position, ",")}`;
}
