import type { TFunction } from "i18next";
import type { ToastOptions } from "@/design-system";
import {
  type CommandName,
  type CommandResult,
  getRejectionReason,
} from "@/domain/commands/Command";

/** Returns null if there is nothing to explain: success, an ignored tap or a cancelled prompt. */
export function getCommandError(
  t: TFunction,
  command: CommandName,
  result: CommandResult,
): ToastOptions | null {
  const failure = {
    title: t(`commands.failed.${command}`),
    icon: "alert-circle",
    tone: "danger",
  } as const;
  switch (result.status) {
    case "ok":
      return null;
    case "timeout":
      return {
        title: t(`commands.timedOut.${command}`),
        body: t("commands.timeoutReason"),
        icon: "timer-sand",
        tone: "warning",
      };
    case "rejected":
      return {
        ...failure,
        body: t(`commands.rejections.${getRejectionReason(result.errorCode)}`),
      };
    case "notSent":
      if (result.reason === "busy" || result.reason === "cancelled")
        return null;
      return { ...failure, body: t(`commands.notSent.${result.reason}`) };
  }
}
