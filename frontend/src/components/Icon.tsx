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
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
