import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { Spacing, Text } from "@/design-system";
import type { StorageCounts } from "@/dev/launch/StorageInspector";
import { Section } from "@/dev/panel/controls/section";
import { useSimulator } from "@/dev/preview/SimulatorContext";

export function StorageSection() {
  const counts = useStorageCounts();

  return (
    <Section title="Stored on the phone">
      <View style={styles.row}>
        <Count label="Cars" value={counts?.vehicleCount} />
        <Count label="Keys" value={counts?.keyCount} />
        <Count label="Readings" value={counts?.readingCount} />
      </View>
    </Section>
  );
}

function Count({ label, value }: { label: string; value?: number }) {
  const text = value?.toLocaleString("en-GB") ?? "–";

  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.count}>
      <Text variant="heading">{text}</Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

/** Null until the app has opened its database. */
function useStorageCounts(): StorageCounts | null {
  const { storage } = useSimulator();
  const { keys, readingRecorder, startup, vehicles } = useServices();
  const isReady = useStore(startup.store, ({ status }) => status === "ready");
  const [counts, setCounts] = useState<StorageCounts | null>(null);

  useEffect(() => {
    if (!isReady) return;
    const loadCounts = () => void storage.countStoredItems().then(setCounts);
    const subscriptions = [
      keys.store.subscribe(loadCounts),
      vehicles.store.subscribe(loadCounts),
      readingRecorder.events.on("readingsStored", loadCounts),
    ];
    loadCounts();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [isReady, keys, readingRecorder, storage, vehicles]);

  return counts;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    paddingHorizontal: Spacing.gutter,
    paddingVertical: Spacing.section,
  },
  count: { flex: 1 },
});
