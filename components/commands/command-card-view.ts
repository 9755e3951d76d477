import type { TFunction } from "i18next";
import type { ButtonStatus } from "@/design-system";
import type { ColorName, IconName } from "@/design-system/tokens";
import type { CommandName } from "@/domain/commands/Command";

export type CardCommand = Exclude<CommandName, "climate">;

export interface CardContent {
  icon: IconName;
  label: string;
  color?: ColorName;
  isPending?: boolean;
}

const COMMAND_ICONS: Record<CardCommand, IconName> = {
  lock: "lock",
  unlock: "lock-open-variant",
  start: "power",
  stop: "power",
  lightsFlash: "car-light-high",
};

export function getCardContent(
  t: TFunction,
  command: CardCommand,
  status: ButtonStatus,
): CardContent {
  if (status === "error")
    return {
      icon: "alert-circle",
      label: t("home.cards.failed"),
      color: "onInverseDanger",
    };
  const label = t(`home.cards.${command}.${status}`);
  if (status === "success")
    return { icon: "check-circle", label, color: "onInverseSuccess" };
  return {
    icon: COMMAND_ICONS[command],
    label,
    isPending: status === "pending",
  };
}
