import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useStore } from "zustand";
import { TabNavigator } from "@/app/tab-navigator";
import { useServices } from "@/composition/ServicesProvider";
import { Colors } from "@/design-system";
import { ActivityScreen } from "@/screens/activity-screen";
import { AppSettingsScreen } from "@/screens/app-settings-screen";
import { CalibrationScreen } from "@/screens/calibration-screen";
import { ClimateScreen } from "@/screens/climate-screen";
import { DataStorageScreen } from "@/screens/data-storage-screen";
import { GarageScreen } from "@/screens/garage-screen";
import { OnboardingScreen } from "@/screens/onboarding-screen";
import { PairingScreen } from "@/screens/pairing-screen";
import { ProximityScreen } from "@/screens/proximity-screen";
import type { StackParamList } from "@/screens/routes";
import { ScanScreen } from "@/screens/scan-screen";
import { VehicleSettingsScreen } from "@/screens/vehicle-settings-screen";

const Stack = createNativeStackNavigator<StackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: Colors.background },
};

export function RootNavigator() {
  const { settings, vehicles } = useServices();
  const hasVehicle = useStore(
    vehicles.store,
    (state) => state.vehicles.length > 0,
  );
  const hasCompletedOnboarding = useStore(
    settings.store,
    (state) => state.hasCompletedOnboarding,
  );

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!hasVehicle && !hasCompletedOnboarding && (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {hasVehicle ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Climate"
              component={ClimateScreen}
              // From iOS 26 a drag anywhere goes back by default, which competes with the slider.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="Activity" component={ActivityScreen} />
            <Stack.Screen
              name="VehicleSettings"
              component={VehicleSettingsScreen}
            />
            <Stack.Screen name="Proximity" component={ProximityScreen} />
            <Stack.Screen name="Calibration" component={CalibrationScreen} />
          </>
        ) : (
          <Stack.Screen name="EmptyGarage" component={GarageScreen} />
        )}
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Pairing" component={PairingScreen} />
        <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
        <Stack.Screen name="DataStorage" component={DataStorageScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
