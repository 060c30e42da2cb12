import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { spacing, useColors, useHasLargeText } from "../theme";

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

/** For a child of a `Row` that wraps: an equal share of the line, or with large text the width that its words need. */
export function useShareOfRow(): ViewStyle {
  return useHasLargeText() ? styles.neededShare : styles.equalShare;
}

interface SplitProps extends StackProps {
  /** A figure or a control. It drops below the words when large text leaves no room beside them. */
  end?: ReactNode;
}

/** Words on the left, and something short on the right. */
export function SplitRow({
  end,
  children,
  style,
  ...rest
}: SplitProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const share = useShareOfRow();
  return (
    <Row wrap={hasLargeText} style={[styles.split, style]} {...rest}>
      <Stack gap={2} style={share}>
        {children}
      </Stack>
      {end ? (
        <View style={hasLargeText ? styles.wideEnd : styles.end}>{end}</View>
      ) : null}
    </Row>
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
  equalShare: { flex: 1 },
  neededShare: { flexGrow: 1, flexShrink: 1 },
  split: {
    justifyContent: "flex-end",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  end: { maxWidth: "55%" },
  wideEnd: { flexShrink: 1 },
  divider: { height: 1, alignSelf: "stretch" },
});
