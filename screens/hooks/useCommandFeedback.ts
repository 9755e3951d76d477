import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";
import { getCommandError } from "@/components/commands/command-error-view";
import { useServices } from "@/composition/ServicesProvider";
import { type ButtonStatus, Durations, useToast } from "@/design-system";
import type { CommandName, CommandResult } from "@/domain/commands/Command";

/** The status of the control for `command`. `showResult` shows success or error briefly, with a haptic and a toast. */
export function useCommandFeedback(command: CommandName) {
  const { t } = useTranslation();
  const { clock, commands, haptics } = useServices();
  const { showToast } = useToast();
  const isPending = useStore(
    commands.store,
    ({ pendingCommand }) => pendingCommand === command,
  );
  // An object, so that a repeated result restarts the display time.
  const [feedback, setFeedback] = useState<{
    status: "success" | "error";
  } | null>(null);

  useEffect(() => {
    if (feedback !== null)
      return clock.scheduleTask(Durations.resultMs, () => setFeedback(null));
  }, [clock, feedback]);

  const showResult = useCallback(
    (result: CommandResult) => {
      const error = getCommandError(t, command, result);
      if (error === null && result.status !== "ok") return;
      const status = error === null ? "success" : "error";
      setFeedback({ status });
      haptics.playHaptic(status);
      if (error === null)
        AccessibilityInfo.announceForAccessibility(
          t(`commands.succeeded.${command}`),
        );
      else showToast(error);
    },
    [command, haptics, showToast, t],
  );

  const status: ButtonStatus = isPending
    ? "pending"
    : (feedback?.status ?? "idle");
  return { status, showResult };
}
