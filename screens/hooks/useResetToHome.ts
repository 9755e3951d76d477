import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** An effect, because the `Tabs` route exists only once the navigator has rendered with a car. */
export function useResetToHome(shouldReset: boolean): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (shouldReset) navigation.reset({ routes: [{ name: "Tabs" }] });
  }, [navigation, shouldReset]);
}
