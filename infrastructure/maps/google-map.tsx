import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, {
  Circle,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
} from "react-native-maps";
import type { CarMapProps } from "@/components/locate/car-map";
import { CarMarker, PhoneMarker } from "@/components/locate/map-markers";
import { MapColors, Spacing } from "@/design-system/tokens";
import type { Coordinates } from "@/domain/ports/LocationProvider";
import { DARK_MAP_STYLE } from "@/infrastructure/maps/darkMapStyle";

const INITIAL_CAMERA = { zoom: 17, heading: 0, pitch: 0 };
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
export const MARKER_TRACKING_MS = 1000;

function createLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Mounting it in a build without a Maps key crashes natively. */
export function GoogleMap({
  car,
  phone,
  framedPoints,
  topInset,
  bottomInset,
  onLoad,
  onGesture,
}: CarMapProps) {
  const mapRef = useRef<MapView>(null);
  const hasLoadedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // The insets are 0 until the first layout, before which Android throws on a camera fit.
    const hasLayout = topInset > 0 && bottomInset > 0;
    if (!isReady || !hasLayout || framedPoints === null) return;
    mapRef.current?.fitToCoordinates(framedPoints.map(createLatLng), {
      animated: hasLoadedRef.current,
    });
  }, [bottomInset, framedPoints, isReady, topInset]);

  // The camera fits inside the padding, which also keeps Google's logo above the cards.
  const padding = {
    top: topInset,
    bottom: bottomInset,
    left: Spacing.gap,
    right: Spacing.gap,
  };

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={DARK_MAP_STYLE}
      initialCamera={{ ...INITIAL_CAMERA, center: createLatLng(car) }}
      // Android dereferences a null map if the padding changes before `onMapReady`.
      mapPadding={isReady ? padding : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => {
        hasLoadedRef.current = true;
        onLoad();
      }}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) onGesture();
      }}
    >
      <Circle
        center={createLatLng(car)}
        radius={car.accuracyM}
        fillColor={MapColors.accuracyFill}
        strokeColor={MapColors.accuracyStroke}
        strokeWidth={1}
      />
      <CentredMarker position={car} zIndex={2}>
        <CarMarker />
      </CentredMarker>
      {phone && (
        <CentredMarker position={phone} zIndex={1}>
          <PhoneMarker />
        </CentredMarker>
      )}
    </MapView>
  );
}

interface CentredMarkerProps {
  position: Coordinates;
  zIndex: number;
  children: ReactNode;
}

/** iOS redraws a tracked marker on every frame, so tracking stops once `children` have been drawn. */
function CentredMarker({ position, zIndex, children }: CentredMarkerProps) {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={createLatLng(position)}
      anchor={CENTRE_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
    >
      {children}
    </Marker>
  );
}
