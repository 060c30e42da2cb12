import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { type TextVariant, type Tone, typeScale, useColors } from "../theme";

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: "left" | "center" | "right";
  heading?: boolean;
}

const QUIET_VARIANTS: TextVariant[] = ["label", "micro", "caption"];

/** Numbers this large are already legible, and would leave the screen if they grew. */
const HERO_SIZE = 60;
const PAGE_HEADING_SIZE = 24;

export function Text({
  variant = "body",
  tone = QUIET_VARIANTS.includes(variant) ? "secondary" : "ink",
  align,
  heading,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  const type = typeScale[variant];
  const size = type.fontSize ?? 0;
  return (
    <NativeText
      {...(heading && {
        role: "heading",
        "aria-level": size >= PAGE_HEADING_SIZE ? 1 : 2,
      })}
      maxFontSizeMultiplier={size >= HERO_SIZE ? 1 : undefined}
      style={[type, { color: colors[tone], textAlign: align }, style]}
      {...rest}
    />
  );
}
