import { Platform } from "react-native";

const light = {
  sheet: "#eef1ea",
  surface: "#fbfcf9",
  rule: "#ccd4c8",
  ink: "#1b241e",
  muted: "#526056",
  accent: "#523a9c",
  ok: "#1d6b3a",
  warning: "#855400",
  critical: "#b0231c",
};

export type Palette = typeof light;

export const PALETTES = {
  light,
  dark: {
    sheet: "#131815",
    surface: "#1b221e",
    rule: "#354038",
    ink: "#e7ece6",
    muted: "#a3b0a6",
    accent: "#bfadf5",
    ok: "#7fd39a",
    warning: "#efbf62",
    critical: "#ff958a",
  },
  "high-contrast": {
    sheet: "#ffffff",
    surface: "#ffffff",
    rule: "#3a3a3a",
    ink: "#000000",
    muted: "#333333",
    accent: "#3a2185",
    ok: "#0c5026",
    warning: "#613c00",
    critical: "#8c0f0a",
  },
} satisfies Record<string, Palette>;

export const SPACE = { s: 8, m: 16, l: 24 };
export const TOUCH_TARGET = 44;
export const WIDE_FROM = 900;

const serif = Platform.select({
  android: "serif",
  web: "Georgia, 'Noto Serif', serif",
  default: "Georgia",
});

export const TYPE = {
  title: { fontFamily: serif, fontSize: 26, lineHeight: 34 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21 },
  small: { fontSize: 13, lineHeight: 18 },
  legend: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const;
