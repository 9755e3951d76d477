import { Image, type ImageProps } from "expo-image";
import sideBlue from "@/assets/car/images/side-blue.webp";
import sideGraphite from "@/assets/car/images/side-graphite.webp";
import sideGreen from "@/assets/car/images/side-green.webp";
import sideRed from "@/assets/car/images/side-red.webp";
import sideSilver from "@/assets/car/images/side-silver.webp";
import sideWhite from "@/assets/car/images/side-white.webp";
import topBlue from "@/assets/car/images/top-blue.webp";
import topGraphite from "@/assets/car/images/top-graphite.webp";
import topGreen from "@/assets/car/images/top-green.webp";
import topRed from "@/assets/car/images/top-red.webp";
import topSilver from "@/assets/car/images/top-silver.webp";
import topWhite from "@/assets/car/images/top-white.webp";
import type { Paint } from "@/domain/vehicles/Vehicle";

type CarAngle = "side" | "top";

const SOURCES: Record<CarAngle, Record<Paint, number>> = {
  side: {
    white: sideWhite,
    silver: sideSilver,
    graphite: sideGraphite,
    blue: sideBlue,
    red: sideRed,
    green: sideGreen,
  },
  top: {
    white: topWhite,
    silver: topSilver,
    graphite: topGraphite,
    blue: topBlue,
    red: topRed,
    green: topGreen,
  },
};

interface CarImageProps {
  paint: Paint;
  angle: CarAngle;
  style: ImageProps["style"];
}

/** A decorative still of the car, fitted inside the box that `style` sizes. */
export function CarImage({ paint, angle, style }: CarImageProps) {
  return (
    <Image
      source={SOURCES[angle][paint]}
      contentFit="contain"
      accessible={false}
      accessibilityLabel=""
      style={style}
    />
  );
}
