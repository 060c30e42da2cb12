import { clockAt, dayAt, timeOnDay, toInstant } from "@gym-check/common";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useHasLargeText } from "../../theme";
import { FieldFrame, type FieldWording } from "../FieldFrame";
import { Row } from "../Layout";
import { Picker } from "./Picker";

interface DateProps extends FieldWording {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
}

export function DateField({ hint, ...picker }: DateProps): ReactNode {
  return (
    <FieldFrame label={picker.label} hint={hint} error={picker.error}>
      <Picker mode="date" {...picker} />
    </FieldFrame>
  );
}

interface DateTimeProps extends FieldWording {
  /** An ISO instant, or empty until both the date and the time are chosen. */
  value: string;
  onChange: (instant: string) => void;
  timeZone: string;
}

export function DateTimeField({
  value,
  onChange,
  timeZone,
  ...wording
}: DateTimeProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const [draft, setDraft] = useState({ day: "", time: "", instant: "" });
  const { day, time } =
    value === draft.instant || value === ""
      ? draft
      : {
          day: dayAt(Date.parse(value), timeZone),
          time: clockAt(Date.parse(value), timeZone),
        };

  function change(nextDay: string, nextTime: string): void {
    const instant =
      nextDay && nextTime
        ? toInstant(timeOnDay(nextDay, timeZone, nextTime))
        : "";
    setDraft({ day: nextDay, time: nextTime, instant });
    onChange(instant);
  }

  return (
    <FieldFrame {...wording}>
      <Row wrap>
        <View style={[styles.day, hasLargeText && styles.wholeLine]}>
          <Picker
            mode="date"
            label={`${wording.label}, date`}
            value={day}
            error={wording.error}
            onChange={(next) => change(next, time)}
          />
        </View>
        <View style={styles.time}>
          <Picker
            mode="time"
            label={`${wording.label}, time`}
            value={time}
            error={wording.error}
            onChange={(next) => change(day, next)}
          />
        </View>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 3, flexBasis: 170 },
  wholeLine: { flexBasis: "100%" },
  time: { flexGrow: 2, flexBasis: 140 },
});
