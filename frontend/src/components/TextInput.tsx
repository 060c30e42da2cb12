import type { ComponentProps, ReactNode } from "react";
import { TextInput as NativeTextInput } from "react-native";
import { useColors, useScaledText } from "../theme";

export type TextInputProps = ComponentProps<typeof NativeTextInput>;

/** The bare input beneath every field. */
export function TextInput({
  style,
  maxFontSizeMultiplier,
  ...input
}: TextInputProps): ReactNode {
  const colors = useColors();
  const scaled = useScaledText(style, maxFontSizeMultiplier);
  return (
    <NativeTextInput
      placeholderTextColor={colors.tertiary}
      {...scaled}
      {...input}
    />
  );
}
