import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle } from "react-native-svg";
import type { CarMapProps } from "@/components/locate/car-map";
import {
  CarMarker,
  MARKER_SIZE,
  PhoneMarker,
} from "@/components/locate/map-markers";
import { MapColors } from "@/design-system";
import {
  type Camera,
  fitCamera,
  type Point,
  projectPosition,
} from "@/dev/map/camera-view";
import { StreetGrid } from "@/dev/map/street-grid";

/** Stands in for Google Maps. The markers and the accuracy circle are to scale; the streets are invented. */
export function SchematicMap({
  car,
  phone,
  framedPoints,
  topInset,
  bottomInset,
  onLoad,
  onGesture,
}: CarMapProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState<Camera | null>(null);

  useEffect(() => {
    if (framedPoints === null || size.height === 0) return;
    const height = size.height - topInset - bottomInset;
    const viewport = { x: 0, y: topInset, width: size.width, height };
    setCamera(fitCamera(car, framedPoints, viewport));
    onLoad();
  }, [bottomInset, car, framedPoints, onLoad, size, topInset]);

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .onStart(onGesture)
    .onChange(({ changeX, changeY }) =>
      setCamera(
        (previous) =>
          previous && {
            ...previous,
            x: previous.x + changeX,
            y: previous.y + changeY,
          },
      ),
    );

  return (
    <GestureDetector gesture={panGesture}>
      <View
        testID="map"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={styles.map}
      >
        {camera && (
          <>
            <Svg aria-hidden width={size.width} height={size.height}>
              <StreetGrid origin={camera} />
              <Circle
                cx={camera.x}
                cy={camera.y}
                r={car.accuracyM * camera.pointsPerMetre}
                fill={MapColors.accuracyFill}
                stroke={MapColors.accuracyStroke}
              />
            </Svg>
            {phone && (
              <PositionedMarker centre={projectPosition(camera, car, phone)}>
                <PhoneMarker />
              </PositionedMarker>
            )}
            <PositionedMarker centre={camera}>
              <CarMarker />
            </PositionedMarker>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

function PositionedMarker({
  centre,
  children,
}: {
  centre: Point;
  children: ReactNode;
}) {
  const left = centre.x - MARKER_SIZE / 2;
  const top = centre.y - MARKER_SIZE / 2;
  return <View style={[styles.marker, { left, top }]}>{children}</View>;
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", backgroundColor: MapColors.land },
  marker: { position: "absolute" },
});
