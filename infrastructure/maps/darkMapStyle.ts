import type { MapStyleElement } from "react-native-maps";
import { Colors, MapColors } from "@/design-system/tokens";

function createFillRule(featureType: string, color: string): MapStyleElement {
  return { featureType, elementType: "geometry", stylers: [{ color }] };
}

/** Later rules override earlier ones. Google accepts only `#RRGGBB` colours. */
export const DARK_MAP_STYLE: MapStyleElement[] = [
  createFillRule("all", MapColors.land),
  createFillRule("poi.park", MapColors.park),
  createFillRule("road", MapColors.road),
  createFillRule("transit.line", MapColors.road),
  createFillRule("water", MapColors.water),
  {
    featureType: "landscape.man_made",
    elementType: "geometry.stroke",
    stylers: [{ color: MapColors.road }],
  },
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { elementType: "labels.text.fill", stylers: [{ color: Colors.textMuted }] },
  { elementType: "labels.text.stroke", stylers: [{ color: MapColors.land }] },
];
