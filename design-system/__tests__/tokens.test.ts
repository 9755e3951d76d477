import { describe, expect, it } from "vitest";
import { type ColorName, Colors, Tones } from "@/design-system/tokens";

const MIN_CONTRAST_RATIO = 4.5;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];
const ALPHA_INDEX = 3;

function parseChannel(hexColor: string, channelIndex: number): number {
  const offset = 1 + 2 * channelIndex;
  return Number.parseInt(hexColor.slice(offset, offset + 2) || "FF", 16) / 255;
}

/** The WCAG relative luminance of `hexColor` composited over a card. */
function computeLuminance(hexColor: string): number {
  const alpha = parseChannel(hexColor, ALPHA_INDEX);
  return CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
    const channel =
      alpha * parseChannel(hexColor, index) +
      (1 - alpha) * parseChannel(Colors.card, index);
    const linearChannel =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearChannel;
  }, 0);
}

function computeContrastRatio(foreground: string, background: string): number {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

describe("text contrast", () => {
  it.each([
    ...createPairs(
      [
        "text",
        "textSecondary",
        "textMuted",
        "accent",
        "success",
        "warning",
        "danger",
        "heat",
      ],
      ["background", "card", "raised", "tabBar"],
    ),
    ...createPairs(["onInverse", "onInverseMuted"], ["inverse", "holdFill"]),
    ...createPairs(["onInverseSuccess", "onInverseDanger"], ["inverse"]),
    ...createPairs(["onInverse"], ["danger"]),
  ])(
    "meets WCAG AA for $foreground on $background",
    ({ foreground, background }) => {
      const ratio = computeContrastRatio(
        Colors[foreground],
        Colors[background],
      );

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );

  it.each(Object.entries(Tones))(
    "meets WCAG AA for the %s tone on its tint",
    (_tone, { color, tint }) => {
      const ratio = computeContrastRatio(Colors[color], tint);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
