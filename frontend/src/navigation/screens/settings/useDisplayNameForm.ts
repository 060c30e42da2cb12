import { displayMode, nickname } from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type Control } from "react-hook-form";
import { z } from "zod";
import { useUpdateMeMutation } from "../../../api/authApi";
import { useUser } from "../../../hooks/useUser";

/** The nickname is checked, and sent, only in nickname mode. */
const displayNameForm = z.discriminatedUnion("displayMode", [
  z.object({ displayMode: z.literal("nickname"), nickname }),
  z.object({ displayMode: displayMode.exclude(["nickname"]) }),
]);

export type DisplayNameValues = z.infer<typeof displayNameForm>;

interface DisplayNameForm {
  control: Control<DisplayNameValues>;
  save: () => void;
  isSaving: boolean;
  isUnsaved: boolean;
  error: unknown;
}

export function useDisplayNameForm(onSaved: () => void): DisplayNameForm {
  const user = useUser();
  const [updateMe, { error }] = useUpdateMeMutation();
  const { control, handleSubmit, formState } = useForm<DisplayNameValues>({
    resolver: zodResolver(displayNameForm),
    defaultValues: {
      displayMode: user.displayMode,
      nickname: user.nickname ?? "",
    },
  });
  const submit = handleSubmit(async (body) => {
    const { data } = await updateMe({ body });
    if (data) onSaved();
  });
  return {
    control,
    save: () => void submit(),
    isSaving: formState.isSubmitting,
    isUnsaved: formState.isDirty && !formState.isSubmitting,
    error,
  };
}
