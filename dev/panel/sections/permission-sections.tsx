import { useStore } from "zustand";
import { type SegmentOption, SwitchRow } from "@/design-system";
import { changeSystemSetting } from "@/dev/panel/changeSystemSetting";
import { ChoiceRow } from "@/dev/panel/controls/choice-row";
import { Section } from "@/dev/panel/controls/section";
import type { PermissionName } from "@/dev/phone/PhoneState";
import { usePhoneField, useSimulator } from "@/dev/preview/SimulatorContext";
import type { PermissionStatus } from "@/domain/ports/PermissionStatus";

const PERMISSIONS: { name: PermissionName; title: string }[] = [
  { name: "location", title: "Location" },
  { name: "backgroundLocation", title: "Background location" },
  { name: "notifications", title: "Notifications" },
];

const STATUS_OPTIONS: SegmentOption<PermissionStatus>[] = [
  { value: "undetermined", label: "Ask" },
  { value: "granted", label: "Granted" },
  { value: "denied", label: "Denied" },
  { value: "blocked", label: "Blocked" },
];

export function PermissionSection() {
  const { phone } = useSimulator();
  const permissions = usePhoneField("permissions");

  return (
    <Section title="Permissions">
      {PERMISSIONS.map(({ name, title }) => (
        <ChoiceRow
          key={name}
          title={title}
          options={STATUS_OPTIONS}
          value={permissions[name]}
          onChange={(status) =>
            changeSystemSetting(phone.store, {
              permissions: { ...permissions, [name]: status },
            })
          }
        />
      ))}
    </Section>
  );
}

/** How the phone's user answers each permission prompt. */
export function PromptSection() {
  const { link, phone } = useSimulator();
  const isBluetoothRefused = useStore(
    link.store,
    (radio) => radio.isPermissionRefused,
  );
  const promptAnswers = usePhoneField("promptAnswers");

  return (
    <Section title="When the app asks">
      <SwitchRow
        title="Allow Bluetooth"
        value={!isBluetoothRefused}
        onChange={(isAllowed) => link.setPermissionRefused(!isAllowed)}
      />
      {PERMISSIONS.map(({ name, title }) => (
        <SwitchRow
          key={name}
          title={`Allow ${title.toLowerCase()}`}
          value={promptAnswers[name] === "allow"}
          onChange={(isAllowed) =>
            phone.setPromptAnswer(name, isAllowed ? "allow" : "refuse")
          }
        />
      ))}
    </Section>
  );
}
