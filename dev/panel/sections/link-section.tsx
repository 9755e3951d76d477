import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Button, Spacing, SwitchRow, Text } from "@/design-system";
import { MIN_LINK_RSSI } from "@/dev/link/RadioEnvironment";
import { Section } from "@/dev/panel/controls/section";
import { StepperRow } from "@/dev/panel/controls/stepper-row";
import type { ModuleProps } from "@/dev/panel/ModuleProps";
import { useSimulator } from "@/dev/preview/SimulatorContext";

export function LinkSection({ module }: ModuleProps) {
  const { link } = useSimulator();
  const signal = useStore(link.store, () => link.getSignal(module.id));
  const isSilent = useStore(module.activityStore, (state) => state.isSilent);

  return (
    <Section title="Link">
      <View style={styles.walk}>
        <View style={styles.buttons}>
          <Button
            label="Walk away"
            icon="walk"
            variant="secondary"
            onPress={() => link.walkAway(module.id)}
            style={styles.button}
          />
          <Button
            label="Walk up"
            icon="car"
            variant="secondary"
            onPress={() => link.walkUp(module.id)}
            style={styles.button}
          />
        </View>
        <Text variant="caption">
          With proximity on, stay away for 10 s and the car locks. It unlocks on
          your return.
        </Text>
      </View>
      <StepperRow
        title="Signal"
        subtitle={`dBm, lost below ${MIN_LINK_RSSI}`}
        value={signal.rssi}
        min={-100}
        max={-30}
        step={5}
        onChange={(rssi) => link.setRssi(module.id, rssi)}
      />
      <SwitchRow
        title="In range"
        value={signal.isInRange}
        onChange={(isInRange) => link.setInRange(module.id, isInRange)}
      />
      <SwitchRow
        title="Silent"
        subtitle="Ignores commands, still reports state"
        value={isSilent}
        onChange={(value) => module.setSilent(value)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  walk: { gap: Spacing.gap, padding: Spacing.l },
  buttons: { flexDirection: "row", gap: Spacing.gap },
  button: { flex: 1 },
});
