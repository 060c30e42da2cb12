import { dayAt } from "@gym-check/common";
import { useState, type ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import { DateField } from "../../../components";
import { phoneTimeZone } from "../../../hooks/useTimeZone";

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function BirthDateField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const { field, fieldState } = useController(props);
  const [today] = useState(() => dayAt(Date.now(), phoneTimeZone()));
  return (
    <DateField
      label="Birth date"
      value={field.value}
      onChange={field.onChange}
      max={today}
      error={
        fieldState.error &&
        (field.value ? fieldState.error.message : "Choose your birth date")
      }
    />
  );
}
