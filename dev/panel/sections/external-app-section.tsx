import { useStore } from "zustand";
import { Row } from "@/design-system";
import { Section } from "@/dev/panel/controls/section";
import { EXTERNAL_APP_VIEWS } from "@/dev/preview/external-app-view";
import { useSimulator } from "@/dev/preview/SimulatorContext";

export function ExternalAppSection() {
  const state = useStore(useSimulator().phone.store);
  const rows = EXTERNAL_APP_VIEWS.flatMap(({ title, icon, listRequests }) =>
    listRequests(state)
      .map((subtitle, index) => ({
        id: `${title} ${index}`,
        icon,
        title,
        subtitle,
      }))
      .reverse(),
  );

  return (
    <Section
      title="Opened by the app"
      emptyText="Links, shared text and settings pages appear here."
    >
      {rows.map(({ id, ...row }) => (
        <Row key={id} {...row} />
      ))}
    </Section>
  );
}
