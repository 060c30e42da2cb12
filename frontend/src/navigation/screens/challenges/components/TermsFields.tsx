import {
  type ChallengeContent,
  MAX_CHALLENGE_BONUS,
  monthOf,
} from "@gym-check/common";
import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";
import {
  DateField,
  FieldFrame,
  FormField,
  SegmentedControl,
} from "../../../../components";
import { formatNumber } from "../../../../utils/format";

const METRICS = [
  { value: "checkins", label: "Check-ins" },
  { value: "workouts", label: "Workouts" },
] as const;

const DAY_FIELDS = [
  {
    name: "startsAt",
    label: "First day",
    hint: "From the 1st of this month on. Days already trained count at once.",
  },
  { name: "endsAt", label: "Last day", hint: "This day counts too." },
] as const;

interface Props {
  control: Control<ChallengeContent>;
  today: string;
}

export function TermsFields({ control, today }: Props): ReactNode {
  return (
    <>
      <Controller
        control={control}
        name="metric"
        render={({ field: { value, onChange } }) => (
          <FieldFrame label="What counts">
            <SegmentedControl
              label="What counts"
              options={METRICS}
              value={value}
              onChange={onChange}
            />
          </FieldFrame>
        )}
      />
      <FormField
        numeric
        control={control}
        name="target"
        label="Target"
        hint="At most one counts each day."
        inputMode="numeric"
      />
      {DAY_FIELDS.map(({ name, ...wording }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange }, fieldState }) => (
            <DateField
              {...wording}
              value={value}
              min={`${monthOf(today)}-01`}
              error={fieldState.error?.message}
              onChange={onChange}
            />
          )}
        />
      ))}
      <FormField
        numeric
        control={control}
        name="bonus"
        label="Bonus points"
        hint={`Up to ${formatNumber(MAX_CHALLENGE_BONUS)}, paid once to each member who reaches the target.`}
        inputMode="numeric"
      />
    </>
  );
}
