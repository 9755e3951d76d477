import { IconTile, Logo, Row } from "@/design-system";
import { Section } from "@/dev/panel/controls/section";
import { usePhoneField, useSimulator } from "@/dev/preview/SimulatorContext";

export function NotificationSection() {
  const { phone } = useSimulator();
  const notifications = usePhoneField("deliveredNotifications");

  return (
    <Section
      title="Notifications"
      emptyText="None yet. An alert becomes a notification while the app is in the background."
    >
      {[...notifications].reverse().map(({ alertId, title, body }) => (
        <Row
          key={alertId}
          leading={<IconTile icon={<Logo />} />}
          title={title}
          subtitle={body}
          onPress={() => phone.tapNotification(alertId)}
        />
      ))}
    </Section>
  );
}
