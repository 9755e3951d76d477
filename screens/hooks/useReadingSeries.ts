import { useCallback, useEffect, useState } from "react";
import { useServices } from "@/composition/ServicesProvider";
import { MINUTE_MS } from "@/core/durations";
import type { ReadingSeries } from "@/domain/readings/Reading";
import { Timer } from "@/domain/time/Timer";
import { useIsScreenVisible } from "@/screens/hooks/useIsScreenVisible";

/** With no new readings, the time window has moved by about 1 pt after this long. */
const IDLE_RELOAD_INTERVAL_MS = 5 * MINUTE_MS;

/** The last 24 h of each reading, kept current while the screen is visible. Key the caller by `vehicleId`. */
export function useReadingSeries(vehicleId: string) {
  const { clock, crashReporter, readingHistory, readingRecorder } =
    useServices();
  const isVisible = useIsScreenVisible();
  const [seriesList, setSeriesList] = useState<ReadingSeries[]>([]);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const loadSeries = useCallback(async () => {
    try {
      setSeriesList(await readingHistory.listRecentSeries(vehicleId));
      setHasLoadFailed(false);
    } catch (error) {
      crashReporter.reportError(error);
      setHasLoadFailed(true);
    }
  }, [crashReporter, readingHistory, vehicleId]);

  useEffect(() => {
    if (!isVisible) return;
    const timer = new Timer(clock);
    function reloadSeries(): void {
      timer.scheduleTask(IDLE_RELOAD_INTERVAL_MS, reloadSeries);
      void loadSeries();
    }
    reloadSeries();
    const unsubscribe = readingRecorder.events.on(
      "readingsStored",
      reloadSeries,
    );
    return () => {
      timer.cancelTask();
      unsubscribe();
    };
  }, [clock, isVisible, loadSeries, readingRecorder]);

  return { seriesList, hasLoadFailed, loadSeries };
}
