import { useState } from "react";
import { useServices } from "@/composition/ServicesProvider";
import {
  type ClimateSetting,
  DEFAULT_CLIMATE_SETTING,
} from "@/domain/commands/ClimateSetting";
import { useCommandFeedback } from "@/screens/hooks/useCommandFeedback";
import { useIsConnected } from "@/screens/hooks/useIsConnected";
import { useVehicleState } from "@/screens/hooks/useVehicleState";

/** The setting being edited, which starts from the last one that the car acknowledged. */
export function useClimateForm(vehicleId: string) {
  const { commands, haptics, vehicleStates } = useServices();
  const [setting, setSetting] = useState<ClimateSetting>(
    () => vehicleStates.getVehicleState(vehicleId) ?? DEFAULT_CLIMATE_SETTING,
  );
  const climateFeedback = useCommandFeedback("climate");
  const startFeedback = useCommandFeedback("start");
  const isConnected = useIsConnected();
  const isEngineOn = useVehicleState((state) => state?.engineOn);

  const [isStartOffered, setIsStartOffered] = useState(false);
  if (isStartOffered && (isEngineOn || !isConnected)) setIsStartOffered(false);

  function changeSetting(changes: Partial<ClimateSetting>): void {
    haptics.playHaptic("selection");
    setSetting((current) => ({ ...current, ...changes }));
  }

  async function sendSetting(): Promise<void> {
    climateFeedback.showResult(await commands.sendClimate(setting));
  }

  async function submitSetting(): Promise<void> {
    if (isEngineOn) await sendSetting();
    else setIsStartOffered(true);
  }

  async function startEngine(): Promise<void> {
    haptics.playHaptic("impact");
    const result = await commands.sendCommand("start");
    startFeedback.showResult(result);
    if (result.status !== "ok") return;
    setIsStartOffered(false);
    await sendSetting();
  }

  return {
    setting,
    sendStatus: climateFeedback.status,
    startStatus: startFeedback.status,
    isStartOffered,
    changeSetting,
    submitSetting,
    startEngine,
    declineStart: () => setIsStartOffered(false),
  };
}
