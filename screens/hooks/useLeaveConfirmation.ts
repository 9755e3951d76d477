import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useState } from "react";

/** While `isRequired`, blocks the screen's removal. Returns the props of the `ConfirmSheet` that asks. */
export function useLeaveConfirmation(isRequired: boolean) {
  const navigation = useNavigation();
  const [action, setAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data }) => setAction(data.action));

  return {
    visible: action !== null,
    onConfirm: () => action && navigation.dispatch(action),
    onCancel: () => setAction(null),
  };
}
