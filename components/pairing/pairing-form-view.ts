import type { TFunction } from "i18next";
import { MINUTE_MS, SECOND_MS } from "@/core/durations";
import type { IconName, Tone } from "@/design-system/tokens";
import type { PairingFailure } from "@/domain/pairing/PairingError";
import type { PairingFormInput } from "@/domain/pairing/pairingFormSchema";
import type { VehicleDetails } from "@/domain/vehicles/Vehicle";

const SECONDS_PER_MINUTE = MINUTE_MS / SECOND_MS;

export type BannerReason = Exclude<
  PairingFailure["reason"],
  "wrongCode" | "cancelled"
>;

const BANNER_STYLES: Record<BannerReason, { icon: IconName; tone: Tone }> = {
  lockedOut: { icon: "timer-sand", tone: "warning" },
  ignitionOff: { icon: "power", tone: "warning" },
  bluetoothUnavailable: { icon: "bluetooth-off", tone: "warning" },
  linkLost: { icon: "signal-off", tone: "warning" },
  timeout: { icon: "clock-alert-outline", tone: "warning" },
  unsupportedLink: { icon: "cellphone-off", tone: "danger" },
  untrustedModule: { icon: "shield-alert", tone: "danger" },
  storageFailed: { icon: "alert-circle", tone: "danger" },
};

export function getInitialValues(
  savedVehicle: VehicleDetails | null,
): PairingFormInput {
  return {
    code: "",
    name: savedVehicle?.name ?? "",
    fuelType: savedVehicle?.fuelType ?? "petrol",
    plate: savedVehicle?.plate ?? "",
  };
}

export function getCodeError(
  t: TFunction,
  isIncomplete: boolean,
  failure: PairingFailure | null,
): { error?: string; errorDetail?: string } {
  if (isIncomplete) return { error: t("pairing.form.codeIncomplete") };
  if (failure?.reason !== "wrongCode") return {};
  const { remainingAttempts: count } = failure;
  return {
    error: t("pairing.wrongCode"),
    errorDetail:
      count === null ? undefined : t("pairing.remainingAttempts", { count }),
  };
}

/** A wrong code is shown on its field, and a lockout only for as long as it lasts. */
export function findBannerReason(
  failure: PairingFailure | null,
  isLockedOut: boolean,
): BannerReason | null {
  if (isLockedOut) return "lockedOut";
  if (failure === null) return null;
  switch (failure.reason) {
    case "wrongCode":
    case "lockedOut":
    case "cancelled":
      return null;
    default:
      return failure.reason;
  }
}

export function getFailureBanner(t: TFunction, reason: BannerReason) {
  return {
    ...BANNER_STYLES[reason],
    title: t(`pairing.failures.${reason}.title`),
    body: t(`pairing.failures.${reason}.body`),
  };
}

export function getSubmitLabel(
  t: TFunction,
  isPending: boolean,
  lockoutRemainingMs: number,
): string {
  if (lockoutRemainingMs > 0)
    return t("pairing.form.lockedOut", {
      countdown: formatCountdown(lockoutRemainingMs),
    });
  return t(isPending ? "pairing.form.pending" : "pairing.form.submit");
}

/** Rounds up, so that a running countdown never reads 0:00. */
function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / SECOND_MS);
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  return `${minutes}:${String(seconds).padStart(2, "0")}`;
}
