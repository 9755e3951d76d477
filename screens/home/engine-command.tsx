import { useTranslation } from "react-i18next";
import { HoldCommandCard } from "@/components/commands/command-card";
import { getCardContent } from "@/components/commands/command-card-view";
import { useServices } from "@/composition/ServicesProvider";
import { useToast } from "@/design-system";
import { useCommandFeedback } from "@/screens/hooks/useCommandFeedback";
import { useIsConnected } from "@/screens/hooks/useIsConnected";
import { useVehicleState } from "@/screens/hooks/useVehicleState";

/** One card for Start and Stop, each after a one-second hold. */
export function EngineCommand() {
  const { t } = useTranslation();
  const { commands, haptics } = useServices();
  const { showToast } = useToast();
  const isConnected = useIsConnected();
  const feedback = {
    start: useCommandFeedback("start"),
    stop: useCommandFeedback("stop"),
  };
  const command = useVehicleState((state) =>
    state?.engineOn ? "stop" : "start",
  );
  // Success changes `command` at once, while the card still shows the result of the previous one.
  const previousCommand = command === "start" ? "stop" : "start";
  const displayedCommand =
    feedback[previousCommand].status === "idle" ? command : previousCommand;
  const { status } = feedback[displayedCommand];

  return (
    <HoldCommandCard
      // Cancels a hold whose command changes under the finger.
      key={command}
      content={getCardContent(t, displayedCommand, status)}
      hint={status === "idle" ? t("home.hold.hint") : undefined}
      actionLabel={t(`home.cards.${command}.idle`)}
      accessibilityHint={t(`home.hold.${command}`)}
      disabled={!isConnected}
      onHoldStart={() => haptics.playHaptic("selection")}
      onQuickTap={() =>
        showToast({
          title: t(`home.hold.${command}`),
          icon: "gesture-tap-hold",
        })
      }
      onHoldComplete={() => {
        haptics.playHaptic("impact");
        void commands.sendCommand(command).then(feedback[command].showResult);
      }}
    />
  );
}
