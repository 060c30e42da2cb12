import { fullName, routes, type Account } from "@gym-check/common";
import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useState, type ReactNode } from "react";
import { useDeleteMemberMutation } from "../../../../api/accountsApi";
import { Button, ConfirmDialog, TextField } from "../../../../components";
import type { RootParams } from "../../../params";

const confirmationWord = routes.deleteMember.body.shape.confirmation;

export function DeleteMember({ account }: { account: Account }): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<RootParams>>();
  const [isAsking, setIsAsking] = useState(false);
  const [typed, setTyped] = useState("");
  const [problem, setProblem] = useState<string>();
  const [erase, { isLoading, error }] = useDeleteMemberMutation();

  async function confirm(): Promise<void> {
    const { data: confirmation, error: mismatch } = confirmationWord.safeParse(
      typed.trim(),
    );
    setProblem(mismatch?.issues[0]?.message);
    if (!confirmation) return;
    const { data } = await erase({
      params: { id: account.id },
      body: { confirmation },
    });
    if (!data) return;
    setIsAsking(false);
    navigation.popTo("StaffHome");
  }

  return (
    <>
      <Button
        variant="dangerLink"
        label="Delete at their request"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={`Delete ${fullName(account)}?`}
        message="This erases their profile, workouts, assessments, posts and messages, and cannot be undone. For someone who only left the gym, deactivate instead."
        confirmLabel="Delete account"
        busy={isLoading}
        error={error}
        onConfirm={() => void confirm()}
        onCancel={() => {
          setIsAsking(false);
          setTyped("");
        }}
      >
        <TextField
          label={`Type ${confirmationWord.value}`}
          value={typed}
          onChangeText={setTyped}
          error={problem}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </ConfirmDialog>
    </>
  );
}
