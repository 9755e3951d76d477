import { type ComponentType, createContext } from "react";
import type { Coordinates, LocationFix } from "@/domain/ports/LocationProvider";

/** A map fills its parent and keeps north up. */
export interface CarMapProps {
  car: LocationFix;
  phone: Coordinates | null;
  /** The camera fits these between the insets. Null leaves the camera where the owner moved it. */
  framedPoints: Coordinates[] | null;
  /** The height in points that the header covers. */
  topInset: number;
  /** The height in points that the cards cover. */
  bottomInset: number;
  /** Called when the tiles have been drawn, at least once. */
  onLoad: () => void;
  /** Called when the owner starts to pan or zoom. */
  onGesture: () => void;
}

/** Null if the build has no Maps key. */
export type CarMapComponent = ComponentType<CarMapProps> | null;

/** The entry point supplies the map, because react-native-maps has native code. */
export const CarMapContext = createContext<CarMapComponent>(null);
