import { useStore } from "zustand";
import { Row, TextButton } from "@/design-system";
import { Section } from "@/dev/panel/controls/section";
import type { ModuleProps } from "@/dev/panel/ModuleProps";
import { VERDICT_LABELS } from "@/dev/panel/module-view";

export function CapturedFrameSection({ module }: ModuleProps) {
  const frames = useStore(
    module.activityStore,
    (state) => state.capturedFrames,
  );

  return (
    <Section
      title="Captured frames"
      emptyText="Send a command from the app, then replay its frame from here."
    >
      {[...frames].reverse().map(({ id, cmd, seq, verdict, replayVerdict }) => (
        <Row
          key={id}
          title={`${cmd} · seq ${seq}`}
          subtitle={
            replayVerdict
              ? `Replay ${VERDICT_LABELS[replayVerdict]}`
              : `Original ${VERDICT_LABELS[verdict]}`
          }
          trailing={
            <TextButton
              label="Replay"
              accessibilityLabel={`Replay ${cmd}, seq ${seq}`}
              onPress={() => module.replayFrame(id)}
            />
          }
        />
      ))}
    </Section>
  );
}
