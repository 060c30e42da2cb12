import { type Entry, sumOfPoints, voidRequest } from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useVoidEntryMutation } from "../../../../api/pointsApi";
import { ConfirmDialog, FormField } from "../../../../components";
import { formatCount } from "../../../../utils/format";
import { nameEntry } from "../wording";

interface Props {
  entry: Entry;
  onClose: () => void;
  onVoided: (summary: string) => void;
}

function summarise(voided: Entry[]): string {
  const points = formatCount(sumOfPoints(voided), "point");
  const bonuses = voided.length - 1;
  return bonuses > 0
    ? `Voided ${points}, including ${formatCount(bonuses, "bonus", "bonuses")}.`
    : `Voided ${points}.`;
}

export function VoidDialog({ entry, onClose, onVoided }: Props): ReactNode {
  const [voidEntry, { isLoading, error }] = useVoidEntryMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(voidRequest),
    defaultValues: { reason: "" },
  });

  const submit = handleSubmit(async (body) => {
    const { data } = await voidEntry({ params: { entryId: entry.id }, body });
    if (!data) return;
    onVoided(summarise(data.voided));
    onClose();
  });

  return (
    <ConfirmDialog
      visible
      destructive
      title={`Void ${nameEntry(entry)}?`}
      message="The member cannot earn this entry again. Any bonus that depended on it goes too. Closed rankings and medals stay as they are. This cannot be undone."
      confirmLabel="Void entry"
      busy={isLoading}
      error={error}
      onConfirm={() => void submit()}
      onCancel={onClose}
    >
      <FormField
        multiline
        control={control}
        name="reason"
        label="Reason"
        hint="The member sees this in their statement."
      />
    </ConfirmDialog>
  );
}
