import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TabBar } from "@/app/tab-bar";
import { AlertsScreen } from "@/screens/alerts-screen";
import { GarageScreen } from "@/screens/garage-screen";
import { HomeScreen } from "@/screens/home-screen";
import { useAlertNotifications } from "@/screens/hooks/useAlertNotifications";
import { LocateScreen } from "@/screens/locate-screen";
import type { TabParamList } from "@/screens/routes";
import { StatusScreen } from "@/screens/status-screen";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useAlertNotifications();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Status" component={StatusScreen} />
      <Tab.Screen name="Locate" component={LocateScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Garage" component={GarageScreen} />
    </Tab.Navigator>
  );
}
