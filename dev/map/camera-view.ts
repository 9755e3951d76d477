import { getDistance, getGreatCircleBearing, toRad } from "geolib";
import type { LayoutRectangle } from "react-native";
import type { Coordinates } from "@/domain/ports/LocationProvider";

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the car's position on the screen. */
export interface Camera extends Point {
  pointsPerMetre: number;
}

/** Metres east (`x`) and south (`y`) of `car`. */
function getOffsetM(car: Coordinates, position: Coordinates): Point {
  const distanceM = getDistance(car, position, 0.1);
  const bearingRad = toRad(getGreatCircleBearing(car, position));
  return {
    x: distanceM * Math.sin(bearingRad),
    y: -distanceM * Math.cos(bearingRad),
  };
}

function getExtent(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { centre: (min + max) / 2, length: max - min };
}

/** The closest camera that shows every one of `positions` inside `viewport`. */
export function fitCamera(
  car: Coordinates,
  positions: Coordinates[],
  viewport: LayoutRectangle,
): Camera {
  const offsetsM = positions.map((position) => getOffsetM(car, position));
  const horizontal = getExtent(offsetsM.map(({ x }) => x));
  const vertical = getExtent(offsetsM.map(({ y }) => y));
  const pointsPerMetre = Math.min(
    viewport.width / horizontal.length,
    viewport.height / vertical.length,
  );
  return {
    x: viewport.x + viewport.width / 2 - horizontal.centre * pointsPerMetre,
    y: viewport.y + viewport.height / 2 - vertical.centre * pointsPerMetre,
    pointsPerMetre,
  };
}

export function projectPosition(
  camera: Camera,
  car: Coordinates,
  position: Coordinates,
): Point {
  const offsetM = getOffsetM(car, position);
  return {
    x: camera.x + offsetM.x * camera.pointsPerMetre,
    y: camera.y + offsetM.y * camera.pointsPerMetre,
  };
}
