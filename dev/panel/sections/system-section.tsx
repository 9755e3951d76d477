import { useStore } from "zustand";
import { type SegmentOption, SwitchRow } from "@/design-system";
import { changeSystemSetting } from "@/dev/panel/changeSystemSetting";
import { ChoiceRow } from "@/dev/panel/controls/choice-row";
import { Section } from "@/dev/panel/controls/section";
import { useSimulator } from "@/dev/preview/SimulatorContext";
import type { AuthenticationResult } from "@/domain/ports/Authenticator";
import type { BluetoothState } from "@/domain/ports/ModuleLink";

const BLUETOOTH_OPTIONS: SegmentOption<BluetoothState>[] = [
  { value: "on", label: "On" },
  { value: "off", label: "Off" },
  { value: "unauthorised", label: "Denied" },
  { value: "unsupported", label: "Too old" },
];

const AUTHENTICATION_OPTIONS: SegmentOption<AuthenticationResult>[] = [
  { value: "confirmed", label: "Pass" },
  { value: "cancelled", label: "Cancel" },
  { value: "failed", label: "Fail" },
  { value: "unavailable", label: "Not set" },
];

export function SystemSection() {
  const { link, phone } = useSimulator();
  const bluetoothState = useStore(link.store, (radio) => radio.bluetoothState);
  const state = useStore(phone.store);

  return (
    <Section title="System">
      <SwitchRow
        title="App in background"
        value={!state.isForeground}
        onChange={(isBackground) =>
          phone.store.setState({ isForeground: !isBackground })
        }
      />
      <SwitchRow
        title="Map offline"
        value={!state.isOnline}
        onChange={(isOffline) => phone.store.setState({ isOnline: !isOffline })}
      />
      <SwitchRow
        title="Battery optimisation"
        value={state.isBatteryOptimised}
        onChange={(isBatteryOptimised) =>
          changeSystemSetting(phone.store, { isBatteryOptimised })
        }
      />
      <ChoiceRow
        title="Bluetooth"
        subtitle="“Too old” is an unsupported phone"
        options={BLUETOOTH_OPTIONS}
        value={bluetoothState}
        onChange={(value) => link.setBluetoothState(value)}
      />
      <ChoiceRow
        title="Next authentication"
        subtitle="Face, finger or passcode"
        options={AUTHENTICATION_OPTIONS}
        value={state.authenticationResult}
        onChange={(authenticationResult) =>
          phone.store.setState({ authenticationResult })
        }
      />
    </Section>
  );
}
