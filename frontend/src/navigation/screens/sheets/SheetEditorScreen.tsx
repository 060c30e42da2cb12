import {
  MAX_EXERCISES,
  routes,
  type Exercise,
  type Sheet,
} from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useFieldArray, useForm } from "react-hook-form";
import {
  useCreateSheetMutation,
  useListMemberSheetsQuery,
  useUpdateSheetMutation,
} from "../../../api/staffApi";
import {
  Button,
  DiscardGuard,
  EmptyState,
  ErrorNotice,
  FormField,
  QueryState,
  Screen,
} from "../../../components";
import type { ScreenProps } from "../../params";
import { useMemberName } from "../staff/useMemberName";
import { ExerciseFields } from "./components/ExerciseFields";

const BLANK_EXERCISE: Exercise = {
  exerciseName: "",
  sets: 3,
  targetReps: 10,
  restSec: 60,
};

export function SheetEditorScreen({
  route,
  navigation,
}: ScreenProps<"SheetEditor">): ReactNode {
  const { memberId, sheetId } = route.params;
  const query = useListMemberSheetsQuery(
    { params: { id: memberId } },
    { skip: !sheetId },
  );
  const sheet = query.data?.sheets.find(({ id }) => id === sheetId);
  const showMember = (): void => navigation.popTo("Member", { memberId });
  if (!sheetId || sheet) {
    return <SheetForm memberId={memberId} sheet={sheet} onSaved={showMember} />;
  }
  return (
    <Screen title="Edit sheet">
      <QueryState query={query}>
        {() => (
          <EmptyState
            message="This member has no such sheet."
            action={{ label: "Show their sheets", onPress: showMember }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

interface FormProps {
  memberId: string;
  sheet?: Sheet;
  onSaved: () => void;
}

function SheetForm({ memberId, sheet, onSaved }: FormProps): ReactNode {
  const [create, creating] = useCreateSheetMutation();
  const [update, updating] = useUpdateSheetMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(routes.createSheet.body),
    defaultValues: {
      name: sheet?.name ?? "",
      exercises: sheet?.exercises ?? [BLANK_EXERCISE],
    },
  });
  const { fields, append, remove, swap } = useFieldArray({
    control,
    name: "exercises",
  });

  const submit = handleSubmit(async (body) => {
    const { data } = await (sheet
      ? update({ params: { id: sheet.id }, body })
      : create({ params: { id: memberId }, body }));
    if (data) onSaved();
  });

  return (
    <Screen
      eyebrow={useMemberName(memberId)}
      title={sheet ? "Edit sheet" : "New sheet"}
      footer={<ErrorNotice error={creating.error ?? updating.error} />}
      dock={
        <Button
          label="Save sheet"
          busy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label="Sheet name"
        placeholder="Sheet A · Legs"
      />
      {fields.map((field, index) => (
        <ExerciseFields
          key={field.id}
          control={control}
          index={index}
          count={fields.length}
          onMove={(to) => swap(index, to)}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="add"
        label="Add exercise"
        disabled={fields.length >= MAX_EXERCISES}
        onPress={() => append(BLANK_EXERCISE)}
      />
      <DiscardGuard when={formState.isDirty && !formState.isSubmitting} />
    </Screen>
  );
}
