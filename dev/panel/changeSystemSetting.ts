import type { PhoneState, PhoneStore } from "@/dev/phone/PhoneState";

/** On a phone the user leaves the app to change a setting, and the app re-reads it on their return. */
export function changeSystemSetting(
  store: PhoneStore,
  changes: Partial<PhoneState>,
): void {
  const { isForeground } = store.getState();
  store.setState({ ...changes, isForeground: false });
  store.setState({ isForeground });
}
