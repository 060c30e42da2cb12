import { fullName, type Account } from "@gym-check/common";
import { useState, type ReactNode } from "react";
import {
  useReissueInviteCodeMutation,
  useUpdateMemberMutation,
} from "../../../../api/accountsApi";
import {
  BottomSheet,
  Button,
  ConfirmDialog,
  DangerRow,
  ErrorNotice,
  SettingsGroup,
  ValueRow,
} from "../../../../components";
import { InviteCodeCard } from "./InviteCodeCard";

export function AccountAccess({ account }: { account: Account }): ReactNode {
  const params = { id: account.id };
  const [isAsking, setIsAsking] = useState(false);
  const [reissue, reissuing] = useReissueInviteCodeMutation();
  const [update, updating] = useUpdateMemberMutation();
  const isActive = account.status === "active";

  async function deactivate(): Promise<void> {
    const { data } = await update({ params, body: { status: "deactivated" } });
    if (data) setIsAsking(false);
  }

  return (
    <>
      <SettingsGroup title="Access">
        {account.underage && (
          <ValueRow
            label="Reset the under-18 block"
            hint="They give their birth date again at the next sign-in."
            onPress={() => void update({ params, body: { underage: false } })}
          />
        )}
        {isActive && (
          <ValueRow
            label="New invite code"
            hint="For a lost code or a forgotten password. It replaces any earlier code."
            onPress={() => void reissue({ params })}
          />
        )}
        {isActive ? (
          <DangerRow label="Deactivate" onPress={() => setIsAsking(true)} />
        ) : (
          <ValueRow
            label="Reactivate"
            hint="They can sign in again, with everything as they left it."
            onPress={() => void update({ params, body: { status: "active" } })}
          />
        )}
      </SettingsGroup>
      <ErrorNotice error={!isAsking && (updating.error ?? reissuing.error)} />
      <BottomSheet
        visible={reissuing.isSuccess}
        label="New invite code"
        onClose={reissuing.reset}
      >
        {reissuing.data && <InviteCodeCard {...reissuing.data} />}
        <Button label="Done" onPress={reissuing.reset} />
      </BottomSheet>
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={`Deactivate ${fullName(account)}?`}
        message="They are signed out at once and cannot sign in. Their data is kept."
        confirmLabel="Deactivate account"
        busy={updating.isLoading}
        error={updating.error}
        onConfirm={() => void deactivate()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
