import { type ReactNode, useEffect, useState } from "react";
import { Animated, Easing, Platform, StyleSheet, View } from "react-native";
import { useReducedMotion } from "../hooks/useReducedMotion";
import { radii, useColors } from "../theme";

const FILL_MS = 900;
const FILL_DELAY_MS = 250;

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Moves the bar from here. Below 0 means the lap before: it fills, empties and carries on. */
  from?: number;
}

export function ProgressBar({ label, fraction, from }: Props): ReactNode {
  const colors = useColors();
  const reducedMotion = useReducedMotion();
  const share = Math.min(1, Math.max(0, fraction || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      {from === undefined || reducedMotion ? (
        <View
          style={[
            styles.bar,
            { width: `${share * 100}%`, backgroundColor: colors.ink },
          ]}
        />
      ) : (
        <MovingFill key={from} from={Math.max(-1, from)} to={share} />
      )}
    </View>
  );
}

function MovingFill({ from, to }: { from: number; to: number }): ReactNode {
  const colors = useColors();
  const [position] = useState(() => new Animated.Value(from));

  useEffect(() => {
    const fill = Animated.timing(position, {
      toValue: to,
      delay: FILL_DELAY_MS,
      duration: FILL_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    fill.start();
    return () => fill.stop();
  }, [position, to]);

  const scaleX = position.interpolate({
    inputRange: [-1, -0.001, 0, 1],
    outputRange: [0, 1, 0, 1],
  });
  return (
    <Animated.View
      testID="moving-fill"
      style={[
        styles.moving,
        { backgroundColor: colors.ink, transform: [{ scaleX }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 4,
    borderRadius: radii.pill,
    alignSelf: "stretch",
    overflow: "hidden",
  },
  moving: { flex: 1, transformOrigin: "left" },
});
