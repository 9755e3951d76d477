import { G, Path, Rect } from "react-native-svg";
import { MapColors } from "@/design-system";
import type { Point } from "@/dev/map/camera-view";

const GRID_ROTATION_DEG = -17;
const GRID_RADIUS = 1800;
const BLOCK_WIDTH = 142;
const BLOCK_HEIGHT = 118;
/** Where the two main roads cross, relative to the car. */
const JUNCTION: Point = { x: -78, y: 66 };
const STREET_INDEXES = Array.from({ length: 25 }, (_, index) => index - 12);

/** The two streets that are `index` blocks from the junction. */
function createStreetPath(index: number): string {
  const vertical = `M${index * BLOCK_WIDTH} ${-GRID_RADIUS}V${GRID_RADIUS}`;
  const horizontal = `M${-GRID_RADIUS} ${index * BLOCK_HEIGHT}H${GRID_RADIUS}`;
  return vertical + horizontal;
}

const STREETS_PATH = STREET_INDEXES.map(createStreetPath).join("");
const MAIN_ROADS_PATH = createStreetPath(0);

/** Decorative streets that move with `origin` and do not scale. */
export function StreetGrid({ origin }: { origin: Point }) {
  return (
    <G
      transform={`translate(${origin.x} ${origin.y}) rotate(${GRID_ROTATION_DEG}) translate(${JUNCTION.x} ${JUNCTION.y})`}
    >
      <Rect
        x={12}
        y={-2.6 * BLOCK_HEIGHT}
        width={BLOCK_WIDTH - 22}
        height={1.6 * BLOCK_HEIGHT}
        fill={MapColors.park}
      />
      <Path d={STREETS_PATH} stroke={MapColors.road} strokeWidth={6} />
      <Path d={MAIN_ROADS_PATH} stroke={MapColors.road} strokeWidth={16} />
    </G>
  );
}
