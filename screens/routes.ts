import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { PairingTarget } from "@/domain/vehicles/VehicleService";

export type TabParamList = {
  Home: undefined;
  Status: undefined;
  Locate: undefined;
  Alerts: undefined;
  Garage: undefined;
};

/** Every screen about a car shows the active one. */
export type StackParamList = {
  Onboarding: undefined;
  /** The only screen, without the tab bar, while there is no car. */
  EmptyGarage: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Scan: Pick<PairingTarget, "vehicleId"> | undefined;
  Pairing: PairingTarget & { moduleName: string };
  Climate: undefined;
  Activity: undefined;
  VehicleSettings: undefined;
  Proximity: undefined;
  Calibration: undefined;
  AppSettings: undefined;
  DataStorage: undefined;
};

export type StackScreenProps<Route extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Route>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
