import { fullName, type MemberDetail } from "@gym-check/common";
import type { ReactNode } from "react";
import { useUpdateMemberMutation } from "../../../api/accountsApi";
import { useGetMemberQuery } from "../../../api/staffApi";
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  Notice,
  QueryState,
  Screen,
} from "../../../components";
import { joinFacts } from "../../../utils/format";
import type { ScreenProps } from "../../params";
import { describeStatus } from "../staff/wording";
import { AccountAccess } from "./components/AccountAccess";
import { AccountFields, useAccountForm } from "./components/AccountFields";
import { DeleteMember } from "./components/DeleteMember";

export function AccountScreen({ route }: ScreenProps<"Account">): ReactNode {
  const query = useGetMemberQuery({ params: { id: route.params.memberId } });
  const account = query.data;
  return (
    <Screen
      eyebrow={account && fullName(account)}
      title="Account"
      subtitle={
        account &&
        joinFacts(
          describeStatus(account),
          account.externalId && `External id ${account.externalId}`,
        )
      }
    >
      <QueryState query={query}>
        {(loaded) => (
          <>
            <DetailsForm key={loaded.id} account={loaded} />
            <AccountAccess account={loaded} />
            <DeleteMember account={loaded} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function DetailsForm({ account }: { account: MemberDetail }): ReactNode {
  const [update, { error, isSuccess }] = useUpdateMemberMutation();
  const { control, handleSubmit, reset, formState } = useAccountForm(account);
  const { isDirty, isSubmitting } = formState;
  const submit = handleSubmit(async (body) => {
    const { data } = await update({ params: { id: account.id }, body });
    if (data) reset(body);
  });
  return (
    <>
      <AccountFields control={control} />
      <ErrorNotice error={error} />
      {isSuccess && !isDirty && (
        <Notice
          tone="success"
          message={
            account.activated || account.role === "member"
              ? "Saved."
              : "Saved. A code issued to a member does not open a staff account, so they may need a new one."
          }
        />
      )}
      <Button
        label="Save changes"
        disabled={!isDirty}
        busy={isSubmitting}
        onPress={() => void submit()}
      />
      <DiscardGuard when={isDirty && !isSubmitting} />
    </>
  );
}
