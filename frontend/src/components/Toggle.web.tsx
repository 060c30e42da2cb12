import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { radii, TAP_SIZE, useColors } from "../theme";
import type { ToggleProps } from "./Toggle";

const TRACK = { width: 50, height: 30 };

/** React Native's switch is 20 points high in a browser; this one has a phone's size. */
export function Toggle({
  label,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactNode {
  const colors = useColors();
  const [keyboardFocus, setKeyboardFocus] = useState(false);
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: value ? colors.ink : colors.outline },
        value && styles.on,
        disabled && styles.disabled,
        keyboardFocus && [styles.focused, { outlineColor: colors.ink }],
      ]}
    >
      <View
        style={[
          styles.thumb,
          { backgroundColor: value ? colors.onInk : colors.onScrim },
        ]}
      />
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        checked={value}
        disabled={disabled}
        onChange={({ target }) => onChange(target.checked)}
        onFocus={({ target }) =>
          setKeyboardFocus(target.matches(":focus-visible"))
        }
        onBlur={() => setKeyboardFocus(false)}
        style={{
          position: "absolute",
          top: (TRACK.height - TAP_SIZE) / 2,
          left: 0,
          width: TRACK.width,
          height: TAP_SIZE,
          margin: 0,
          opacity: 0,
          cursor: "pointer",
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...TRACK, padding: 2, borderRadius: radii.pill },
  on: { alignItems: "flex-end" },
  disabled: { opacity: 0.4 },
  focused: { outlineStyle: "solid", outlineWidth: 2, outlineOffset: 2 },
  thumb: { width: 26, height: 26, borderRadius: radii.pill },
});
