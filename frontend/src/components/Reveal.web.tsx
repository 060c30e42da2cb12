import type { ReactNode } from "react";
import { Animated } from "react-native";
import { usePresence } from "../hooks/usePresence";

const RISE = 12;

/** Does without Reanimated, which would add 125 kB to the first load. */
export function Reveal({ children }: { children: ReactNode }): ReactNode {
  const { progress } = usePresence(true);
  const between = (from: number, to: number): Animated.Node =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  return (
    <Animated.View
      style={{
        opacity: between(0.5, 1),
        transform: [{ translateY: between(RISE, 0) }],
      }}
    >
      {children}
    </Animated.View>
  );
}
