import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, useColors } from "../theme";

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactNode {
  const colors = useColors();
  const percent = Math.min(100, Math.max(0, fraction * 100 || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors.ink },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radii.pill, alignSelf: "stretch" },
});
