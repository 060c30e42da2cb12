import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";
import { type Tone, useColors } from "../theme";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration: the control or the text beside it carries the name. */
export function Icon({ name, size = 20, tone = "ink" }: Props): ReactNode {
  const colors = useColors();
  // The blank label keeps the glyph out of a name that is put together from a control's children.
  return (
    <Ionicons
      aria-hidden
      aria-label=" "
      name={name}
      size={size}
      color={colors[tone]}
    />
  );
}
