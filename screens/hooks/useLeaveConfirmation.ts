import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

/** While `isRequired`, blocks the screen's removal until a `ConfirmSheet` with `sheetProps` is confirmed. */
export function useLeaveConfirmation(isRequired: boolean) {
  const navigation = useNavigation();
  const [action, setAction] = useState<NavigationAction | null>(null);
  const isBypassedRef = useRef(false);
  usePreventRemove(isRequired, ({ data }) => {
    Keyboard.dismiss();
    if (isBypassedRef.current) navigation.dispatch(data.action);
    else setAction(data.action);
  });

  function leaveWithoutConfirmation() {
    isBypassedRef.current = true;
    if (navigation.isFocused()) navigation.goBack();
  }

  const sheetProps = {
    visible: action !== null,
    onConfirm: () => action && navigation.dispatch(action),
    onCancel: () => setAction(null),
  };
  return { sheetProps, leaveWithoutConfirmation };
}
