import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, useColors } from "../theme";
import { Text } from "./Text";

interface Props {
  name: string;
  size?: number;
  /** For use on an ink ground. */
  inverted?: boolean;
}

export function Avatar({ name, size = 34, inverted }: Props): ReactNode {
  const colors = useColors();
  const [initial = ""] = name.trim();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: inverted ? colors.onInk : colors.ink,
        },
      ]}
    >
      <Text
        variant="listTitle"
        tone={inverted ? "ink" : "onInk"}
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.43, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
