import { createContext, use } from "react";
import {
  Platform,
  type StyleProp,
  StyleSheet,
  type TextStyle,
} from "react-native";
import { useSystemTextScale } from "./useSystemTextScale";

/** How far text grows with the reader's setting. */
export const textScaleLimits = {
  page: 2,
  /** For what stays in view, and so takes its room from the page. */
  bar: 1.4,
} as const;

/** Type this large is legible already, and one long word of it fills a small phone. */
const LARGEST_GROWN_SIZE = 40;
const LARGE_TEXT_SCALE = 1.25;

export const TextScaleLimit = createContext<number>(textScaleLimits.page);

/** The factor by which ordinary text is enlarged here. */
export function useTextScale(): number {
  return Math.min(useSystemTextScale(), use(TextScaleLimit));
}

/** Whether parts that share a line should be free to take one each. */
export function useHasLargeText(): boolean {
  return useTextScale() > LARGE_TEXT_SCALE;
}

interface ScaledText {
  style: StyleProp<TextStyle>;
  maxFontSizeMultiplier: number;
}

/** The props with which a text or an input follows the reader's text size, up to `limit` times its own. */
export function useScaledText(
  style: StyleProp<TextStyle>,
  limit?: number | null,
): ScaledText {
  const systemScale = useSystemTextScale();
  const { fontSize = 0, lineHeight } = StyleSheet.flatten(style) ?? {};
  const maxFontSizeMultiplier = Math.min(
    limit ?? Infinity,
    use(TextScaleLimit),
    Math.max(1, LARGEST_GROWN_SIZE / fontSize),
  );
  // A phone applies the scale itself.
  const scale =
    Platform.OS === "web" ? Math.min(systemScale, maxFontSizeMultiplier) : 1;
  if (scale === 1) return { style, maxFontSizeMultiplier };
  const scaled = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { style: [style, scaled], maxFontSizeMultiplier };
}
