import { newAssessment } from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useCreateAssessmentMutation } from "../../../api/assessmentsApi";
import {
  Button,
  DateField,
  DiscardGuard,
  ErrorNotice,
  FormField,
  Screen,
} from "../../../components";
import { useToday } from "../../../hooks/useToday";
import type { ScreenProps } from "../../params";
import { useMemberName } from "../staff/useMemberName";

export function NewAssessmentScreen({
  route,
  navigation,
}: ScreenProps<"NewAssessment">): ReactNode {
  const { memberId } = route.params;
  const today = useToday();
  const [create, { error }] = useCreateAssessmentMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newAssessment),
    defaultValues: { date: today, notes: "" },
  });
  const submit = handleSubmit(async (body) => {
    const { data } = await create({ params: { id: memberId }, body });
    if (data) navigation.popTo("Member", { memberId });
  });
  return (
    <Screen
      eyebrow={useMemberName(memberId)}
      title="New assessment"
      footer={<ErrorNotice error={error} />}
      dock={
        <Button
          label="Save assessment"
          busy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label="Date"
            value={field.value}
            onChange={field.onChange}
            max={today}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormField
        numeric
        control={control}
        name="bodyWeightKg"
        label="Body weight in kg"
      />
      <FormField
        multiline
        control={control}
        name="notes"
        label="Notes"
        hint="The member reads these too."
      />
      <DiscardGuard when={formState.isDirty && !formState.isSubmitting} />
    </Screen>
  );
}
