import type { ComponentProps, ReactNode } from "react";
import { radii, useColors } from "../theme";
import { Surface } from "./Surface";

/** The large card of a post, a workout or an event, which lifts a little off the light page. */
export function Card({
  style,
  ...surface
}: ComponentProps<typeof Surface>): ReactNode {
  const colors = useColors();
  return (
    <Surface
      radius={radii.card}
      style={[{ boxShadow: `0 2px 12px ${colors.shadow}` }, style]}
      {...surface}
    />
  );
}
