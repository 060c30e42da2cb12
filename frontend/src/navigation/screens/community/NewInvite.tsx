import {
  HOUR_MS,
  MAX_INVITEES,
  newInvite,
  toInstant,
  type NewInvite,
  type TaggableMember,
} from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useCreateInviteMutation } from "../../../api/communityApi";
import {
  Button,
  DateTimeField,
  ErrorNotice,
  Screen,
} from "../../../components";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { serverNowMs } from "../../../store/clockSlice";
import { useAppStore } from "../../../store/hooks";
import type { ScreenProps } from "../../params";
import { MemberPicker } from "./components/MemberPicker";

export function NewInviteScreen({
  navigation,
}: ScreenProps<"NewInvite">): ReactElement {
  const store = useAppStore();
  const timeZone = useTimeZone();
  const [invitees, setInvitees] = useState<TaggableMember[]>([]);
  const [draftId] = useState(randomUUID);
  const [createInvite, sending] = useCreateInviteMutation();
  const { control, handleSubmit } = useForm<NewInvite>({
    resolver: zodResolver(newInvite),
    defaultValues: {
      toIds: [],
      at: suggestedStart(serverNowMs(store.getState())),
    },
  });

  async function send(draft: NewInvite): Promise<void> {
    const { error } = await createInvite({ body: { ...draft, draftId } });
    if (!error) navigation.goBack();
  }

  return (
    <Screen
      title="Invite to workout"
      footer={<ErrorNotice error={sending.error} />}
      dock={
        <Button
          label="Send invitation"
          busy={sending.isLoading}
          onPress={() => void handleSubmit(send)()}
        />
      }
    >
      <Controller
        control={control}
        name="at"
        render={({ field, fieldState }) => (
          <DateTimeField
            label="When"
            timeZone={timeZone}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && "Choose a day and a time"}
          />
        )}
      />
      <Controller
        control={control}
        name="toIds"
        render={({ field, fieldState }) => (
          <MemberPicker
            label="With"
            limit={MAX_INVITEES}
            chosen={invitees}
            error={fieldState.error?.message}
            onChange={(members) => {
              setInvitees(members);
              field.onChange(members.map((member) => member.id));
            }}
          />
        )}
      />
    </Screen>
  );
}

/** The first whole hour that is at least an hour away. */
function suggestedStart(nowMs: number): string {
  return toInstant((Math.ceil(nowMs / HOUR_MS) + 1) * HOUR_MS);
}
