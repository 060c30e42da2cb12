import { routes } from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useActivateMutation } from "../../../api/authApi";
import {
  Button,
  ErrorNotice,
  FormField,
  Screen,
  SettingsGroup,
  SwitchRow,
  Text,
} from "../../../components";
import { NEW_PASSWORD_FIELD } from "../../../constants/fieldKinds";
import { acceptCredentials, signOut } from "../../../store/authThunks";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { BirthDateField } from "./BirthDateField";

/** Follows an invite code: a first sign-in, or a forgotten password. */
export function ActivateScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(({ auth }) => auth.user);
  const [activate, { error }] = useActivateMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(routes.activate.body),
    defaultValues: {
      confirmsAdult: false,
      birthDate: user?.birthDate ?? "",
      password: "",
    },
  });
  const unconfirmed = formState.errors.confirmsAdult?.message;

  const submit = handleSubmit(async (body) => {
    const { data } = await activate({ body });
    if (data) await dispatch(acceptCredentials(data));
  });

  const leave = (): void => dispatch(signOut());

  if (error?.code === "underage") {
    return (
      <Screen title="Adults only" back={false}>
        <ErrorNotice error={error} />
        <Button label="Back to sign-in" variant="outline" onPress={leave} />
      </Screen>
    );
  }

  return (
    <Screen
      eyebrow={user?.activated ? "New password" : "First sign-in"}
      title={`Welcome, ${user?.firstName}`}
      subtitle="This app is for adults. Check your birth date before you continue: a date under 18 blocks the account."
      back={leave}
      footer={<ErrorNotice error={error} />}
      dock={
        <Button
          label="Continue"
          busy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <BirthDateField control={control} name="birthDate" />
      <Controller
        control={control}
        name="confirmsAdult"
        render={({ field }) => (
          <SettingsGroup>
            <SwitchRow
              label="I am 18 or over"
              value={field.value}
              onChange={field.onChange}
            />
          </SettingsGroup>
        )}
      />
      {unconfirmed && (
        <Text variant="caption" tone="danger" role="alert">
          {unconfirmed}
        </Text>
      )}
      <FormField
        control={control}
        name="password"
        label="Choose a password"
        onSubmitEditing={() => void submit()}
        {...NEW_PASSWORD_FIELD}
      />
    </Screen>
  );
}
