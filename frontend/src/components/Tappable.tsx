import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  StyleSheet,
  type ViewProps,
} from "react-native";
import { TAP_SIZE } from "../theme";

interface Props extends Omit<PressableProps, "style"> {
  style?: ViewProps["style"];
}

export function Tappable({ style, disabled, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TAP_SIZE, minWidth: TAP_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
