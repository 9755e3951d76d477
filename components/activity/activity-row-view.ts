import type { TFunction } from "i18next";
import { SECOND_MS } from "@/core/durations";
import type { IconName, Tone } from "@/design-system/tokens";
import {
  type CommandLogEntry,
  type CommandName,
  type CommandStatus,
  getRejectionReason,
} from "@/domain/commands/Command";
import { type FuelType, hasReadyMode } from "@/domain/vehicles/Vehicle";

interface ActivityRowView {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

/** A faster reply would read "0.0 s". */
const MIN_RESPONSE_TIME_MS = 100;

const COMMAND_ICONS: Record<
  CommandName,
  { normal: IconName; failed: IconName }
> = {
  lock: { normal: "lock", failed: "lock-alert" },
  unlock: { normal: "lock-open-variant", failed: "lock-open-alert" },
  start: { normal: "power", failed: "power" },
  stop: { normal: "stop-circle-outline", failed: "stop-circle-outline" },
  climate: { normal: "fan", failed: "fan-alert" },
  lightsFlash: { normal: "car-light-high", failed: "car-light-alert" },
};

const STATUS_TONES: Record<CommandStatus, Tone> = {
  pending: "accent",
  ok: "neutral",
  rejected: "danger",
  timeout: "warning",
};

export function getActivityRowView(
  t: TFunction,
  entry: CommandLogEntry,
  fuelType: FuelType,
): ActivityRowView {
  const hasFailed = entry.status === "rejected" || entry.status === "timeout";
  return {
    title: getTitle(t, entry, fuelType),
    subtitle: getSubtitle(t, entry),
    icon: COMMAND_ICONS[entry.command][hasFailed ? "failed" : "normal"],
    tone: STATUS_TONES[entry.status],
  };
}

function getTitle(
  t: TFunction,
  entry: CommandLogEntry,
  fuelType: FuelType,
): string {
  const { command, status } = entry;
  if (status === "pending") return t(`activity.pending.${command}`);
  if (status === "ok") {
    return hasReadyMode(fuelType) && (command === "start" || command === "stop")
      ? t(`activity.readyMode.${command}`)
      : t(`activity.ok.${command}`);
  }
  const automaticCommand = getAutomaticCommand(entry);
  return t(`activity.${status}`, {
    command: automaticCommand
      ? t(`activity.automaticCommands.${automaticCommand}`)
      : t(`activity.commands.${command}`),
  });
}

function getSubtitle(t: TFunction, entry: CommandLogEntry): string {
  const detail = getDetail(t, entry);
  if (entry.ackAt === null) return detail;
  const responseTimeMs = Math.max(
    entry.ackAt - entry.sentAt,
    MIN_RESPONSE_TIME_MS,
  );
  return t("activity.withResponseTime", {
    detail,
    seconds: (responseTimeMs / SECOND_MS).toFixed(1),
  });
}

/** The reason for a failure, whose title names the source; otherwise the source. */
function getDetail(t: TFunction, entry: CommandLogEntry): string {
  if (entry.status === "timeout") return t("activity.timeoutReason");
  if (entry.status === "rejected")
    return t(`activity.rejections.${getRejectionReason(entry.errorCode)}`);
  return t(`activity.sources.${getAutomaticCommand(entry) ?? "manual"}`);
}

/** Proximity mode sends only `lock` and `unlock`. */
function getAutomaticCommand({ command, source }: CommandLogEntry) {
  if (source === "manual") return null;
  return command === "lock" ? "lock" : "unlock";
}
