import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import {
  type TextVariant,
  type Tone,
  typeScale,
  useColors,
  useScaledText,
} from "../theme";

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: "left" | "center" | "right";
  heading?: boolean;
}

const QUIET_VARIANTS: TextVariant[] = ["label", "micro", "caption"];

const PAGE_HEADING_SIZE = 24;

export function Text({
  variant = "body",
  tone = QUIET_VARIANTS.includes(variant) ? "secondary" : "ink",
  align,
  heading,
  style,
  maxFontSizeMultiplier,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  const type = typeScale[variant];
  const size = type.fontSize ?? 0;
  const scaled = useScaledText(
    [type, { color: colors[tone], textAlign: align }, style],
    maxFontSizeMultiplier,
  );
  return (
    <NativeText
      {...(heading && {
        role: "heading",
        "aria-level": size >= PAGE_HEADING_SIZE ? 1 : 2,
      })}
      {...scaled}
      {...rest}
    />
  );
}
