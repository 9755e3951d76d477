import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useAnnouncement } from "@/design-system/hooks/useAnnouncement";
import { useTimeout } from "@/design-system/hooks/useTimeout";
import { Row } from "@/design-system/molecules/row";
import {
  Colors,
  Durations,
  type IconName,
  Radius,
  type Tone,
} from "@/design-system/tokens";

export interface ToastOptions {
  title: string;
  body?: string;
  icon?: IconName;
  tone?: Tone;
  /** A press always dismisses the toast, with or without this callback. */
  onPress?: () => void;
}

type ToastProps = ToastOptions & { onDismiss: () => void };

const ENTERING = FadeInUp.duration(Durations.transitionMs);
const EXITING = FadeOut.duration(Durations.transitionMs);

export function Toast({
  title,
  body,
  icon,
  tone,
  onPress,
  onDismiss,
}: ToastProps) {
  const dismissTimeout = useTimeout(onDismiss);
  useEffect(
    () => dismissTimeout.startTimer(Durations.toastMs),
    [dismissTimeout],
  );
  useAnnouncement(title, body);

  return (
    <Animated.View
      role="alert"
      entering={ENTERING}
      exiting={EXITING}
      style={styles.toast}
    >
      <Row
        title={title}
        subtitle={body}
        icon={icon}
        tone={tone}
        chevron={onPress !== undefined}
        onPress={() => {
          onDismiss();
          onPress?.();
        }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: Colors.divider,
    borderRadius: Radius.card,
    backgroundColor: Colors.raised,
    boxShadow: `0 8px 24px ${Colors.scrim}`,
  },
});
