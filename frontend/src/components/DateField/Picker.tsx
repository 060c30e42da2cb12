import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { formatDate } from "../../utils/formatDate";
import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { useFieldBox } from "../FieldFrame";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import type { PickerProps } from "./pickerProps";

// The picker works in UTC, so that the phone's own zone cannot shift a day or an hour.
function toDate(mode: PickerProps["mode"], value: string): Date {
  return new Date(mode === "date" ? value : `2000-01-01T${value}:00Z`);
}

function fromDate(mode: PickerProps["mode"], date: Date): string {
  const instant = date.toISOString();
  return mode === "date" ? instant.slice(0, 10) : instant.slice(11, 16);
}

export function Picker({
  label,
  mode,
  value,
  onChange,
  error,
  min,
  max,
}: PickerProps): ReactNode {
  const box = useFieldBox(error);
  const [open, setOpen] = useState(false);
  const [draft, setDraft] = useState(() => new Date());
  const shown = value && mode === "date" ? formatDate(value) : value;

  function start(): void {
    Keyboard.dismiss();
    const initial = value || max || min;
    if (initial) setDraft(toDate(mode, initial));
    setOpen(true);
  }

  function choose(date: Date): void {
    setOpen(false);
    onChange(fromDate(mode, date));
  }

  const shared = {
    mode,
    value: draft,
    timeZoneName: "UTC",
    minimumDate: min ? toDate(mode, min) : undefined,
    maximumDate: max ? toDate(mode, max) : undefined,
  };
  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={shown}
        onPress={start}
        style={[box, styles.box]}
      >
        <Text variant="input" tone={value ? "ink" : "tertiary"}>
          {shown || `Choose a ${mode}`}
        </Text>
      </Tappable>
      {Platform.OS === "ios" ? (
        <BottomSheet
          visible={open}
          title={label}
          onClose={() => setOpen(false)}
        >
          <DateTimePicker
            {...shared}
            display="spinner"
            style={styles.wheels}
            onValueChange={(_event, date) => setDraft(date)}
          />
          <Button label="Done" onPress={() => choose(draft)} />
        </BottomSheet>
      ) : (
        open && (
          <DateTimePicker
            {...shared}
            onValueChange={(_event, date) => choose(date)}
            onDismiss={() => setOpen(false)}
          />
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  wheels: { alignSelf: "center" },
});
