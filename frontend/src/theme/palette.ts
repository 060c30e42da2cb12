// Orange, green, gold and the heart are for shapes: as text they fall short of 4.5:1.
const meanings = {
  dangerFill: "#C93838",
  onDanger: "#FFFFFF",
  live: "#22B574",
  gold: "#D9A400",
  heart: "#F04452",
  streak: "#FF6A1F",
  onStreak: "#000000",
  scrim: "rgba(0, 0, 0, 0.5)",
  onScrim: "#FFFFFF",
};

export const lightColors = {
  ...meanings,
  page: "#FAFAFA",
  card: "#FFFFFF",
  ink: "#000000",
  onInk: "#FFFFFF",
  secondary: "rgba(0, 0, 0, 0.62)",
  tertiary: "rgba(0, 0, 0, 0.56)",
  disabled: "rgba(0, 0, 0, 0.18)",
  hairline: "rgba(0, 0, 0, 0.08)",
  fill: "rgba(0, 0, 0, 0.05)",
  outline: "rgba(0, 0, 0, 0.22)",
  track: "rgba(0, 0, 0, 0.12)",
  shadow: "rgba(0, 0, 0, 0.06)",
  danger: "#C93838",
};

export type Colors = typeof lightColors;
export type Tone = keyof Colors;

export const darkColors: Colors = {
  ...meanings,
  page: "#0A0A0A",
  card: "#141414",
  ink: "#FFFFFF",
  onInk: "#000000",
  secondary: "rgba(255, 255, 255, 0.6)",
  tertiary: "rgba(255, 255, 255, 0.5)",
  disabled: "rgba(255, 255, 255, 0.18)",
  hairline: "rgba(255, 255, 255, 0.1)",
  fill: "rgba(255, 255, 255, 0.08)",
  outline: "rgba(255, 255, 255, 0.28)",
  track: "rgba(255, 255, 255, 0.15)",
  shadow: "transparent",
  danger: "#F26D6D",
};
