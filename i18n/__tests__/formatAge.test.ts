import { expect, it } from "vitest";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/durations";
import { formatAge } from "@/i18n/formatAge";
import { translator } from "@/test/launchApp";

it.each([
  [-HOUR_MS, "just now"],
  [MINUTE_MS - 1, "just now"],
  [MINUTE_MS, "1 min ago"],
  [HOUR_MS - 1, "59 min ago"],
  [2 * HOUR_MS, "2 h ago"],
  [DAY_MS, "1 day ago"],
  [3 * DAY_MS, "3 days ago"],
])("formats an age of %i ms as %s", (ageMs, expectedText) => {
  expect(formatAge(translator.t, ageMs)).toBe(expectedText);
});
