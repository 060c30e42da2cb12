import type { ReactNode } from "react";
import Animated, { FadeInDown } from "react-native-reanimated";

/** Lets news rise into place. Reanimated skips the movement when the phone asks for reduced motion. */
export function Reveal({ children }: { children: ReactNode }): ReactNode {
  return <Animated.View entering={FadeInDown}>{children}</Animated.View>;
}
