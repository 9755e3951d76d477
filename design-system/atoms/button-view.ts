import {
  type ColorName,
  Colors,
  type IconName,
  type TextVariant,
} from "@/design-system/tokens";

export type ButtonVariant =
  "primary" | "secondary" | "ghost" | "danger" | "dangerFilled";

export type ButtonStatus = "idle" | "pending" | "success" | "error";

export interface ButtonState {
  variant?: ButtonVariant;
  /** `pending` also blocks presses. */
  status?: ButtonStatus;
  icon?: IconName;
  disabled?: boolean;
}

export interface ButtonView {
  backgroundColor: string;
  color: ColorName;
  icon?: IconName;
  textVariant: TextVariant;
  isPending: boolean;
}

type VariantColors = Record<
  "background" | "idle" | "success" | "error",
  ColorName
>;

const RESULT_COLORS = { success: "success", error: "danger" } as const;

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  primary: {
    background: "inverse",
    idle: "onInverse",
    success: "onInverseSuccess",
    error: "onInverseDanger",
  },
  secondary: { background: "raised", idle: "text", ...RESULT_COLORS },
  ghost: { background: "transparent", idle: "textSecondary", ...RESULT_COLORS },
  danger: { background: "card", idle: "danger", ...RESULT_COLORS },
  dangerFilled: {
    background: "danger",
    idle: "onInverse",
    success: "onInverse",
    error: "onInverse",
  },
};

const STATUS_ICONS: Partial<Record<ButtonStatus, IconName>> = {
  success: "check-circle",
  error: "alert-circle",
};

export function getButtonView({
  variant = "primary",
  status = "idle",
  icon,
  disabled,
}: ButtonState): ButtonView {
  const isPending = status === "pending";
  const isGhost = variant === "ghost";
  const colors = VARIANT_COLORS[variant];
  const view: ButtonView = {
    backgroundColor: Colors[colors.background],
    color: colors[isPending ? "idle" : status],
    icon: STATUS_ICONS[status] ?? icon,
    textVariant: isGhost ? "rowTitle" : "button",
    isPending,
  };

  // A status stays visible on a disabled button: a lost link causes both at once.
  if (!disabled || status !== "idle") return view;
  return {
    ...view,
    backgroundColor: isGhost ? Colors.transparent : Colors.raised,
    color: "textMuted",
  };
}
