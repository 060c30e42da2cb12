import { type ReactNode, useState } from "react";
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

type Props<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "error" | "ref"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The form holds a number: null when the field is empty, NaN when it is not a number. */
  numeric?: boolean;
};

function parseNumber(typed: string): number | null {
  const written = typed.trim().replace(",", ".");
  if (written === "") return null;
  return /^-?\d*\.?\d*$/.test(written) ? Number(written) : NaN;
}

export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  numeric,
  ...rest
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  // "62," and "62" are the same number, so the text is kept for as long as it means the form's value.
  const [typed, setTyped] = useState("");
  const keepsTyped = numeric && Object.is(parseNumber(typed), value);
  return (
    <TextField
      ref={ref}
      inputMode={numeric ? "decimal" : undefined}
      value={keepsTyped ? typed : String(value ?? "")}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        setTyped(text);
        onChange(numeric ? parseNumber(text) : text);
      }}
      {...rest}
    />
  );
}
