import { useStore } from "zustand";
import { Row, Tag } from "@/design-system";
import { Section } from "@/dev/panel/controls/section";
import type { ModuleProps } from "@/dev/panel/ModuleProps";

export function FaultSection({ module }: ModuleProps) {
  const isCorruptionPending = useStore(
    module.activityStore,
    (state) => state.shouldCorruptNextFrame,
  );

  return (
    <Section title="Faults">
      <Row
        chevron={false}
        icon="shield-alert"
        tone="warning"
        title="Send bad_auth"
        subtitle="Reports a refused command"
        onPress={() => module.sendBadAuth()}
      />
      <Row
        chevron={false}
        icon="flash-alert"
        tone="warning"
        title="Corrupt next frame"
        subtitle="Fails the phone’s tag check"
        trailing={isCorruptionPending && <Tag label="pending" tone="warning" />}
        onPress={() => module.corruptNextFrame()}
      />
      <Row
        chevron={false}
        icon="power-cycle"
        title="Power cycle"
        subtitle="Loses the link and the clock"
        onPress={() => module.cyclePower()}
      />
      <Row
        chevron={false}
        icon="key-remove"
        tone="danger"
        title="Reset module"
        subtitle="Forgets this phone’s key"
        onPress={() => module.resetModule()}
      />
    </Section>
  );
}
