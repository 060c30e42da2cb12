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
}

export function Metrics({ items, large }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {items.map(({ label, value }) => (
        <Stack key={label} gap={2} accessible>
          <Text variant={large ? "label" : "caption"}>{label}</Text>
          <Text variant={large ? "stat" : "metric"}>{value}</Text>
        </Stack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 28,
    rowGap: spacing.md,
  },
});
