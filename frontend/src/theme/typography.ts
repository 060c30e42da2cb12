import { Platform, type TextStyle } from "react-native";
import serifFont from "../../assets/fonts/LibreCaslonText-Regular.ttf";

const SERIF = "LibreCaslonText-Regular";

/** A phone's own sans needs no name. A browser is given each system's, ending with Linux's. */
export const SANS = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, sans-serif',
});

export const appFonts = { [SERIF]: serifFont };

function sans(
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle["fontWeight"],
  letterSpacing = 0,
): TextStyle {
  return { fontFamily: SANS, fontSize, lineHeight, fontWeight, letterSpacing };
}

function figures(
  fontSize: number,
  lineHeight: number,
  letterSpacing: number,
): TextStyle {
  return {
    ...sans(fontSize, lineHeight, "700", letterSpacing),
    fontVariant: ["tabular-nums"],
  };
}

export const typeScale = {
  clock92: figures(92, 100, -3),
  entry84: figures(84, 90, -3),
  hero60: figures(60, 66, -1.6),
  celebration: { ...sans(40, 48, "400", -0.4), fontFamily: SERIF },
  headline: { ...sans(32, 38, "400", -0.2), fontFamily: SERIF },
  longHeadline: { ...sans(24, 30, "400", -0.2), fontFamily: SERIF },
  stat: figures(32, 36, -0.8),
  title: sans(32, 38, "700", -0.8),
  pageTitle: sans(28, 34, "700", -0.5),
  cardTitle: sans(25, 29, "700", -0.65),
  metric: figures(22, 28, -0.5),
  rowTitle: sans(17, 22, "600", -0.2),
  input: sans(16, 22, "400"),
  setting: sans(16, 22, "500"),
  listTitle: sans(15, 20, "600", -0.2),
  body: sans(15, 22, "400"),
  small: sans(14, 20, "400"),
  caption: sans(13, 18, "500"),
  label: { ...sans(12, 16, "600", 1.2), textTransform: "uppercase" },
  micro: { ...sans(11, 14, "600", 1), textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
