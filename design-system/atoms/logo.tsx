import Svg, { G, Path } from "react-native-svg";
import { Colors } from "@/design-system/tokens";

/** The paths are those of assets/logo.svg. */
export function Logo({ size = 30 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <G
        fill="none"
        stroke={Colors.accent}
        strokeWidth={7}
        strokeLinecap="round"
      >
        <Path d="M25.5 63a26 26 0 1 1 45 0" />
        <Path d="M13.4 70a40 40 0 1 1 69.2 0" opacity={0.45} />
      </G>
      <Path
        fill={Colors.text}
        d="M48 37a13 13 0 0 1 6.2 24.4l3.3 20.1a3 3 0 0 1-3 3.5h-13a3 3 0 0 1-3-3.5l3.3-20.1A13 13 0 0 1 48 37Z"
      />
    </Svg>
  );
}
