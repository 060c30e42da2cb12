import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme";
import { Stack } from "./Layout";
import { Text } from "./Text";

export interface Metric {
  label: string;
  value: string;
}

interface Props {
  items: Metric[];
  large?: boolean;
  /** Across the whole width, as on a card. */
  spread?: boolean;
}

export function Metrics({ items, large, spread }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {items.map(({ label, value }) => (
        <Stack key={label} gap={2} accessible style={spread && styles.cell}>
          <Text variant={large ? "label" : "caption"}>{label}</Text>
          <Text variant={large ? "stat" : "metric"}>{value}</Text>
        </Stack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 28,
    rowGap: spacing.md,
  },
});
