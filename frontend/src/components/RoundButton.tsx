import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, TAP_SIZE, useColors } from "../theme";
import type { Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Surface } from "./Surface";
import { Tappable } from "./Tappable";

interface Props extends Action {
  icon: IconName;
  /** Marks something unread. Say so in the label too. */
  dot?: boolean;
  filled?: boolean;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  dot,
  filled,
  disabled,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Surface
        glass={!filled}
        radius={radii.pill}
        style={[styles.disc, filled && { backgroundColor: colors.ink }]}
      >
        <Icon name={icon} tone={filled ? "onInk" : "ink"} />
      </Surface>
      {dot && (
        <View style={[styles.dot, { backgroundColor: colors.dangerFill }]} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: TAP_SIZE, height: TAP_SIZE, borderRadius: radii.pill },
  disc: { flex: 1, alignItems: "center", justifyContent: "center" },
  dot: {
    position: "absolute",
    top: 9,
    right: 10,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
  },
});
