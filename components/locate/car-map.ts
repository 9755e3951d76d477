import { type ComponentType, createContext } from "react";
import type { Coordinates, LocationFix } from "@/domain/ports/LocationProvider";

export interface CarMapProps {
  car: LocationFix;
  phone: Coordinates | null;
}

/** Null if the build has no Maps key. */
export type CarMapComponent = ComponentType<CarMapProps> | null;

/** The entry point supplies the map, because react-native-maps has native code. */
export const CarMapContext = createContext<CarMapComponent>(null);
