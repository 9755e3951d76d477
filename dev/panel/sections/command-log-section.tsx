import { format } from "date-fns/format";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { Row, Tag, type Tone } from "@/design-system";
import { Section } from "@/dev/panel/controls/section";
import type { ModuleProps } from "@/dev/panel/ModuleProps";
import type { CommandLogEntry, CommandStatus } from "@/domain/commands/Command";

const STATUS_TONES: Record<CommandStatus, Tone> = {
  pending: "accent",
  ok: "success",
  rejected: "danger",
  timeout: "warning",
};

export function CommandLogSection({ module }: ModuleProps) {
  const entries = useLatestEntries(module.id);

  return (
    <Section
      title="Command log"
      emptyText="Each attempt to send this car a command appears here."
    >
      {entries.map(
        ({ id, command, seq, source, status, errorCode, sentAt }) => (
          <Row
            key={id}
            title={errorCode ? `${command} · ${errorCode}` : command}
            subtitle={`seq ${seq} · ${source} · ${format(sentAt, "HH:mm:ss")}`}
            accessibilityLabel={`${command}, ${source}, ${status}, seq ${seq}`}
            trailing={<Tag label={status} tone={STATUS_TONES[status]} />}
          />
        ),
      )}
    </Section>
  );
}

/** The first page of the app's own log for the car with `moduleId`, newest first. */
function useLatestEntries(moduleId: string): CommandLogEntry[] {
  const { commandLog, vehicles } = useServices();
  const vehicleId = useStore(
    vehicles.store,
    () => vehicles.findPairedVehicle({ moduleId })?.id,
  );
  const [entries, setEntries] = useState<CommandLogEntry[]>([]);

  useEffect(() => {
    if (vehicleId === undefined) return;
    const loadEntries = async () =>
      setEntries((await commandLog.listEntries(vehicleId)).items);
    void loadEntries();
    return commandLog.events.on("changed", loadEntries);
  }, [commandLog, vehicleId]);

  return entries.filter((entry) => entry.vehicleId === vehicleId);
}
