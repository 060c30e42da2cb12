import { type ReactNode, useEffect, useState } from "react";
import { Animated, Platform, StyleSheet, View } from "react-native";
import { useReducedMotion } from "../hooks/useReducedMotion";
import { radii, spacing, useColors } from "../theme";

const PULSE_MS = 600;

interface Props {
  rows?: number;
  height?: number;
}

export function Skeleton({ rows = 4, height = 56 }: Props): ReactNode {
  const colors = useColors();
  const reducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.8));

  useEffect(() => {
    if (reducedMotion) return;
    const fades = [0.4, 0.8].map((toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_MS,
        useNativeDriver: Platform.OS !== "web",
      }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reducedMotion]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      aria-busy
      style={[styles.blocks, { opacity }]}
    >
      {Array.from({ length: rows }, (_, index) => (
        <View
          key={index}
          style={[styles.block, { height, backgroundColor: colors.hairline }]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  block: { borderRadius: radii.row },
});
