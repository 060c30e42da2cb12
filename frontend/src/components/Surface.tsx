import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radii, spacing, useColors } from "../theme";

interface Props extends ViewProps {
  radius?: number;
  padded?: boolean;
  /** For what floats above content. Liquid Glass on iOS 26, the card look elsewhere. */
  glass?: boolean;
}

export function Surface({
  radius = radii.row,
  padded,
  glass,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  const shape = [{ borderRadius: radius }, padded && styles.padded];
  if (glass && isLiquidGlassAvailable()) {
    return <GlassView style={[shape, style]} {...rest} />;
  }
  const card = { backgroundColor: colors.card, borderColor: colors.hairline };
  return <View style={[shape, styles.edge, card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  edge: { borderWidth: 1 },
  padded: { padding: spacing.lg },
});
