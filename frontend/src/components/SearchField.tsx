import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, TAP_SIZE } from "../theme";
import { useFieldBox } from "./FieldFrame";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { TextInput } from "./TextInput";

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  const box = useFieldBox();
  return (
    <View>
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[box, styles.input]}
      />
      <View style={[styles.end, styles.magnifier]}>
        <Icon name="search" size={18} tone="secondary" />
      </View>
      {value !== "" && (
        <Tappable
          aria-label="Clear search"
          onPress={() => onChangeText("")}
          style={[styles.end, styles.clear]}
        >
          <Icon name="close-circle" size={18} tone="secondary" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TAP_SIZE,
    paddingHorizontal: TAP_SIZE,
    paddingVertical: spacing.sm,
  },
  end: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: TAP_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  magnifier: { left: 0, pointerEvents: "none" },
  clear: { right: 0 },
});
