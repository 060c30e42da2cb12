import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FieldFrame, type FieldWording, useFieldBox } from "./FieldFrame";
import { TextInput, type TextInputProps } from "./TextInput";

export type TextFieldProps = FieldWording & TextInputProps;

export function TextField({
  label,
  hint,
  error,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const box = useFieldBox(error);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        style={[box, input.multiline && styles.area, style]}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: 104, textAlignVertical: "top" },
});
