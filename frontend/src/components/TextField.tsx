import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, TextInput } from "react-native";
import { useColors } from "../theme";
import { FieldFrame, type FieldWording, useFieldBox } from "./FieldFrame";

export type TextFieldProps = FieldWording & ComponentProps<typeof TextInput>;

export function TextField({
  label,
  hint,
  error,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const box = useFieldBox(error);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.tertiary}
        style={[box, input.multiline && styles.area, style]}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: 104, textAlignVertical: "top" },
});
