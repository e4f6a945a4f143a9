// Every colour, size and text style of the app, named by role. docs/architecture.md says how they are used.
import type { TextStyle } from "react-native";

export const colors = {
  primary: "#0A2E3C",
  onPrimary: "#FFFFFF",
  onPrimaryMuted: "#A9BCC4",
  onPrimaryAccent: "#FF8A4C",
  onPrimaryFill: "rgba(255, 255, 255, 0.12)",
  attention: "#B93C0B",
  attentionTint: "#FDEBE2",
  progress: "#0B6E7A",
  progressTint: "#E3F3F5",
  text: "#1A1D21",
  textSecondary: "#5B6066",
  page: "#F4F6FA",
  neutralTint: "#ECEEF1",
  card: "#FFFFFF",
  line: "#DADEE4",
  fieldLine: "#868D96",
  scrim: "rgba(6, 22, 29, 0.6)",
  photoBackdrop: "#000000",
  clear: "transparent",
} as const;

/** A status as a pair: `ink` for text and icons, on `tint`. */
export const tones = {
  neutral: { ink: colors.textSecondary, tint: colors.neutralTint },
  attention: { ink: colors.attention, tint: colors.attentionTint },
  progress: { ink: colors.progress, tint: colors.progressTint },
} as const;
export type Tone = keyof typeof tones;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { badge: 4, field: 8, card: 12, sheet: 20, pill: 999 } as const;

export const sizes = {
  target: 44,
  control: 52,
  icon: 20,
  smallIcon: 16,
  /** On a tablet or in a desktop browser the app stays a column. */
  column: 640,
  /** What a list leaves free at its end, so that the add button never covers the last row. */
  addButtonClearance: 96,
} as const;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: "700", letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  figure: { fontSize: 17, lineHeight: 22, fontWeight: "700", fontVariant: ["tabular-nums"] },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  label: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
} satisfies Record<string, TextStyle>;

export const shadows = {
  card: "0 1px 3px rgba(10, 46, 60, 0.08)",
  floating: "0 4px 12px rgba(10, 46, 60, 0.24)",
  bar: "0 -2px 12px rgba(10, 46, 60, 0.07)",
} as const;
