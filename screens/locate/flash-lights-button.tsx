import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useServices } from "@/composition/ServicesProvider";
import { Button } from "@/design-system";
import { useCommandFeedback } from "@/screens/hooks/useCommandFeedback";
import { useIsConnected } from "@/screens/hooks/useIsConnected";

/** Renders nothing while the car is out of range. */
export function FlashLightsButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { commands } = useServices();
  const isConnected = useIsConnected();
  const { status, showResult } = useCommandFeedback("lightsFlash");
  if (!isConnected) return null;

  return (
    <Button
      variant="secondary"
      icon="car-light-high"
      label={t("locate.flashLights")}
      status={status}
      onPress={async () =>
        showResult(await commands.sendCommand("lightsFlash"))
      }
      style={style}
    />
  );
}
