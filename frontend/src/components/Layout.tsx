import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { spacing, useColors } from "../theme";

interface StackProps extends ViewProps {
  gap?: number;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Stack({
  gap = spacing.md,
  style,
  ...rest
}: StackProps): ReactNode {
  return <View style={[{ gap }, style]} {...rest} />;
}

export function Row({
  gap = spacing.sm,
  wrap,
  spread,
  style,
  ...rest
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { gap },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...rest}
    />
  );
}

export function Divider(): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.divider, { backgroundColor: colors.hairline }]} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  divider: { height: 1, alignSelf: "stretch" },
});
