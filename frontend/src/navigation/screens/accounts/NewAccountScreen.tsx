import { fullName } from "@gym-check/common";
import type { ReactNode } from "react";
import { useCreateMemberMutation } from "../../../api/accountsApi";
import { Button, DiscardGuard, ErrorNotice, Screen } from "../../../components";
import type { ScreenProps } from "../../params";
import { AccountFields, useAccountForm } from "./components/AccountFields";
import { InviteCodeCard } from "./components/InviteCodeCard";

export function NewAccountScreen({
  navigation,
}: ScreenProps<"NewAccount">): ReactNode {
  const [create, { data: invitation, error, reset: forgetCode }] =
    useCreateMemberMutation();
  const { control, handleSubmit, reset, formState } = useAccountForm({
    firstName: "",
    lastName: "",
    email: "",
    role: "member",
  });
  const submit = handleSubmit(async (body) => {
    const { data } = await create({ body });
    if (data) reset();
  });

  if (invitation) {
    const { user } = invitation;
    return (
      <Screen
        eyebrow="Account created"
        title={fullName(user)}
        dock={
          <Button label="Done" onPress={() => navigation.popTo("StaffHome")} />
        }
      >
        <InviteCodeCard {...invitation} />
        {user.role === "member" && (
          <Button
            variant="outline"
            label="Open their page"
            onPress={() => navigation.replace("Member", { memberId: user.id })}
          />
        )}
        <Button variant="plain" label="Add another" onPress={forgetCode} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Add member"
      footer={<ErrorNotice error={error} />}
      dock={
        <Button
          label="Create account"
          busy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <AccountFields control={control} />
      <DiscardGuard when={formState.isDirty && !formState.isSubmitting} />
    </Screen>
  );
}
