import { useEffect } from "react";
import { useStore } from "zustand";
import { SignalMeter } from "@/components/proximity/signal-meter";
import { useServices } from "@/composition/ServicesProvider";
import type { ProximityThresholds } from "@/domain/vehicles/Vehicle";
import { useIsConnected } from "@/screens/hooks/useIsConnected";
import { useIsScreenVisible } from "@/screens/hooks/useIsScreenVisible";

export function LiveSignalMeter({
  thresholds,
}: {
  thresholds: ProximityThresholds;
}) {
  const { signal } = useServices();
  const isConnected = useIsConnected();
  const isVisible = useIsScreenVisible();
  const rssi = useStore(signal.store, ({ smoothedRssi }) =>
    isVisible ? smoothedRssi : null,
  );

  useEffect(() => {
    if (isVisible) return signal.requestFastSampling();
  }, [isVisible, signal]);

  return (
    <SignalMeter
      isConnected={isConnected}
      rssi={rssi}
      thresholds={thresholds}
    />
  );
}
