import { useTranslation } from "react-i18next";
import { CommandCard } from "@/components/commands/command-card";
import { getCardContent } from "@/components/commands/command-card-view";
import { useServices } from "@/composition/ServicesProvider";
import { useCommandFeedback } from "@/screens/hooks/useCommandFeedback";
import { useIsConnected } from "@/screens/hooks/useIsConnected";

interface TapCommandProps {
  command: "lock" | "unlock" | "lightsFlash";
  size: "large" | "small";
}

export function TapCommand({ command, size }: TapCommandProps) {
  const { t } = useTranslation();
  const { commands } = useServices();
  const isConnected = useIsConnected();
  const { status, showResult } = useCommandFeedback(command);

  return (
    <CommandCard
      content={getCardContent(t, command, status)}
      size={size}
      disabled={!isConnected}
      onPress={() => commands.sendCommand(command).then(showResult)}
    />
  );
}
