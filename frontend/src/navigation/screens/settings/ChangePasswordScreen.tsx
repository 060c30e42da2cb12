import { routes } from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useChangePasswordMutation } from "../../../api/authApi";
import {
  Button,
  ErrorNotice,
  FormField,
  Notice,
  Screen,
} from "../../../components";
import {
  CURRENT_PASSWORD_FIELD,
  NEW_PASSWORD_FIELD,
} from "../../../constants/fieldKinds";

export function ChangePasswordScreen(): ReactElement {
  const [changePassword, { error, isSuccess }] = useChangePasswordMutation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(routes.changePassword.body),
    defaultValues: { currentPassword: "", newPassword: "" },
  });

  const submit = handleSubmit(async (body) => {
    const { data } = await changePassword({ body });
    if (data) reset();
  });

  return (
    <Screen
      title="Change password"
      subtitle="This signs you out on every other device."
    >
      <FormField
        control={control}
        name="currentPassword"
        label="Current password"
        {...CURRENT_PASSWORD_FIELD}
      />
      <FormField
        control={control}
        name="newPassword"
        label="New password"
        onSubmitEditing={() => void submit()}
        {...NEW_PASSWORD_FIELD}
      />
      <ErrorNotice error={error} />
      {isSuccess && <Notice tone="success" message="Password changed." />}
      <Button
        label="Save password"
        busy={formState.isSubmitting}
        onPress={() => void submit()}
      />
    </Screen>
  );
}
