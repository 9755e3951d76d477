import type { TextStyle } from "react-native";
import type { ICON_GLYPHS } from "@/design-system/iconGlyphs";

// This module imports only types, so pure functions and Vitest can load it.

export type IconName = keyof typeof ICON_GLYPHS;

export const Colors = {
  background: "#101214",
  /** For gradients: `transparent` is black, which would darken their middle. */
  backgroundClear: "#10121400",
  card: "#1A1E21",
  raised: "#252A2F",
  track: "#3A4045",
  tabBar: "#0B0D0E",
  divider: "rgba(255, 255, 255, 0.09)",
  outline: "rgba(255, 255, 255, 0.25)",
  outlineStrong: "rgba(255, 255, 255, 0.5)",
  scrim: "rgba(0, 0, 0, 0.62)",
  glow: "#2B323A",
  transparent: "transparent",

  text: "#FFFFFF",
  textSecondary: "#C9CFD4",
  textMuted: "#939BA2",
  textDisabled: "#6F777E",

  accent: "#6CB4FF",
  success: "#4DE08A",
  warning: "#FFC05C",
  danger: "#FF6B62",
  heat: "#FFB27A",
  switchOn: "#22B565",

  /** The white surface of command cards and primary buttons. */
  inverse: "#FFFFFF",
  onInverse: "#101214",
  onInverseMuted: "#5A6167",
  onInverseSuccess: "#15803D",
  onInverseDanger: "#C0271B",
  holdFill: "#A9EFC6",
} as const;

export type ColorName = keyof typeof Colors;

/** What a control is drawn on. A sheet counts as a card. */
export type Surface = "background" | "card";

/** The fill of an input on each surface. */
export const FieldColors: Record<Surface, string> = {
  background: Colors.card,
  card: Colors.background,
};

export const DISABLED_OPACITY = 0.4;

/** The base colour of the 3D car, before its shading and clearcoat. */
export const PaintColors = {
  white: "#E9EBEF",
  silver: "#AAB1BA",
  graphite: "#50565F",
  blue: "#1653B8",
  red: "#AD0F1C",
  green: "#1B6650",
} as const;

/** Each paint as a flat fill. */
export const SwatchColors: Record<keyof typeof PaintColors, string> = {
  white: "#E9ECEF",
  silver: "#A9B0B8",
  graphite: "#4A5057",
  blue: "#2F6BD8",
  red: "#C0262D",
  green: "#2E6B52",
};

export const MapColors = {
  land: "#16191C",
  road: "#262B30",
  park: "#16261E",
  water: "#121E2A",
  accuracyFill: "rgba(255, 255, 255, 0.07)",
  accuracyStroke: Colors.outline,
  phoneHalo: "rgba(108, 180, 255, 0.22)",
} as const;

export type Tone =
  "neutral" | "accent" | "success" | "warning" | "danger" | "heat";

interface ToneColors {
  color: ColorName;
  tint: string;
  border: string;
}

/** Alpha suffixes of a hex colour: 14% and 35%. */
const TINT_ALPHA = "24";
const BORDER_ALPHA = "59";

function createToneColors(color: Exclude<Tone, "neutral">): ToneColors {
  return {
    color,
    tint: `${Colors[color]}${TINT_ALPHA}`,
    border: `${Colors[color]}${BORDER_ALPHA}`,
  };
}

export const Tones: Record<Tone, ToneColors> = {
  neutral: { color: "textMuted", tint: Colors.raised, border: Colors.divider },
  accent: createToneColors("accent"),
  success: createToneColors("success"),
  warning: createToneColors("warning"),
  danger: createToneColors("danger"),
  heat: createToneColors("heat"),
};

/** One family for each weight: `fontWeight` does not select a runtime-loaded font on Android. */
export const FontFamilies = {
  regular: "Archivo_400Regular",
  bold: "Archivo_700Bold",
  extraBold: "Archivo_800ExtraBold",
  mono: "SpaceMono_400Regular",
  monoBold: "SpaceMono_700Bold",
} as const;

function createTextStyle(
  family: keyof typeof FontFamilies,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return {
    fontFamily: FontFamilies[family],
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

export const TextStyles = {
  hero: createTextStyle("extraBold", 40, 42, -0.6),
  display: createTextStyle("extraBold", 34, 38, -0.6),
  title: createTextStyle("extraBold", 28, 32, -0.4),
  heading: createTextStyle("extraBold", 20, 24),
  metric: createTextStyle("extraBold", 34, 38, -1),
  metricLarge: createTextStyle("extraBold", 60, 64, -2),
  button: createTextStyle("extraBold", 17, 22),
  label: {
    ...createTextStyle("extraBold", 11, 14, 1.3),
    textTransform: "uppercase",
  },
  rowTitle: createTextStyle("bold", 16, 20),
  control: createTextStyle("bold", 15, 19),
  body: createTextStyle("regular", 16, 23),
  value: createTextStyle("regular", 15, 20),
  caption: createTextStyle("regular", 13, 18),
  error: createTextStyle("bold", 14, 18),
  captionBold: createTextStyle("bold", 13, 18),
  tab: createTextStyle("regular", 11, 14),
  tabBold: createTextStyle("bold", 11, 14),
  mono: createTextStyle("mono", 12, 16),
  monoBold: createTextStyle("monoBold", 12, 16),
  tag: createTextStyle("monoBold", 11, 16),
  monoValue: createTextStyle("monoBold", 16, 22),
  code: createTextStyle("monoBold", 26, 34),
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TextStyles;

/** Values for `maxFontSizeMultiplier`. */
export const MaxFontScales = {
  default: 1.8,
  /** For large type and fixed-size controls. */
  compact: 1.3,
  /** For text inside a graphic, and for display type with fixed line breaks. */
  none: 1,
} as const;

export const Spacing = {
  xs: 4,
  s: 8,
  /** Between neighbouring cards and controls. */
  gap: 10,
  m: 12,
  /** Between the content and a header, the tab bar, or the top or bottom of a card. */
  section: 14,
  l: 16,
  /** Between the edge of a screen or a card and its content. */
  gutter: 18,
  xl: 24,
  xxl: 32,
} as const;

export const Radius = {
  tag: 8,
  iconTile: 12,
  field: 16,
  button: 18,
  card: 24,
  sheet: 28,
  round: 999,
} as const;

export const Sizes = {
  icon: 22,
  iconTile: 40,
  touchTarget: 44,
  field: 54,
  button: 58,
  row: 62,
  commandCardSmall: 76,
  commandCard: 100,
} as const;

export const Durations = {
  pressMs: 90,
  transitionMs: 200,
  sheetMs: 260,
  carMs: 400,
  holdMs: 1000,
  /** How long a control shows success or error. */
  resultMs: 1500,
  toastMs: 4000,
} as const;
