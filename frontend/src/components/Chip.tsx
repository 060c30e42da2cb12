import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, useColors } from "../theme";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props {
  label: string;
  /** Makes the chip a checkbox. */
  selected?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  selected,
  onPress,
  accessibilityLabel,
}: Props): ReactNode {
  const colors = useColors();
  const pill = (
    <View
      style={[
        styles.pill,
        { borderColor: selected ? colors.ink : colors.outline },
        selected && { backgroundColor: colors.ink },
      ]}
    >
      <Text variant="caption" tone={selected ? "onInk" : "ink"}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Tappable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%" },
  pill: {
    minHeight: 34,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
});
