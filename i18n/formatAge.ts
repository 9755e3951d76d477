import type { TFunction } from "i18next";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/durations";

/** "just now", "5 min ago", "2 h ago" or "3 days ago". Hermes has no `Intl.RelativeTimeFormat`. */
export function formatAge(t: TFunction, ageMs: number): string {
  if (ageMs >= DAY_MS)
    return t("common.age.days", { count: Math.floor(ageMs / DAY_MS) });
  if (ageMs >= HOUR_MS)
    return t("common.age.hours", { count: Math.floor(ageMs / HOUR_MS) });
  if (ageMs >= MINUTE_MS)
    return t("common.age.minutes", { count: Math.floor(ageMs / MINUTE_MS) });
  return t("common.age.now");
}
