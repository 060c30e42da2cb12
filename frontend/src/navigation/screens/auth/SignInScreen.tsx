import { email, routes } from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { useGetHealthQuery, useSignInMutation } from "../../../api/authApi";
import {
  Button,
  ErrorNotice,
  FormField,
  Notice,
  Screen,
  SegmentedControl,
  Stack,
  Text,
} from "../../../components";
import { acceptCredentials } from "../../../store/authThunks";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { spacing } from "../../../theme";
import {
  CURRENT_PASSWORD_FIELD,
  EMAIL_FIELD,
} from "../../../constants/fieldKinds";

const { password, inviteCode } = routes.signIn.body.shape;

const METHODS = {
  password: {
    form: z.object({ email, secret: password.unwrap() }),
    field: { ...CURRENT_PASSWORD_FIELD, label: "Password" },
    help: "Forgot your password? Reception gives you a new invite code to sign in with.",
  },
  inviteCode: {
    form: z.object({ email, secret: inviteCode.unwrap() }),
    field: {
      label: "Invite code",
      autoCapitalize: "characters",
      autoComplete: "one-time-code",
      autoCorrect: false,
    },
    help: "Your gym creates your account and gives you the code at reception.",
  },
} as const;

type Method = keyof typeof METHODS;

const METHOD_CHOICES = [
  { value: "password", label: "I have a password" },
  { value: "inviteCode", label: "I have an invite code" },
] as const;

const FAREWELLS = {
  chosen: undefined,
  expired: "You were signed out. Sign in again to continue.",
  deleted: "Your account was deleted.",
};

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const farewell = useAppSelector(
    ({ auth }) => FAREWELLS[auth.leftBecause ?? "chosen"],
  );
  const { data: health } = useGetHealthQuery();
  const [signIn, { error, reset: forgetError }] = useSignInMutation();
  const [method, setMethod] = useState<Method>("password");
  const { form, field, help } = METHODS[method];
  const { control, handleSubmit, resetField, formState } = useForm({
    resolver: zodResolver(form),
    defaultValues: { email: "", secret: "" },
  });

  const submit = handleSubmit(async (typed) => {
    const { data } = await signIn({
      body: { email: typed.email, [method]: typed.secret },
    });
    if (data) await dispatch(acceptCredentials(data));
  });

  function changeMethod(next: Method): void {
    setMethod(next);
    resetField("secret");
    forgetError();
  }

  return (
    <Screen>
      <Stack gap={spacing.sm} style={styles.welcome}>
        <Text variant="label">Gym Check Workout</Text>
        <Text variant="celebration" heading>
          Good to see you.
        </Text>
      </Stack>
      {farewell && <Notice message={farewell} />}
      {health?.setUp === false && (
        <Notice message="This gym is not set up yet. Open the set-up link that the server printed when it started." />
      )}
      <SegmentedControl
        label="How to sign in"
        options={METHOD_CHOICES}
        value={method}
        onChange={changeMethod}
      />
      <FormField control={control} name="email" {...EMAIL_FIELD} />
      <FormField
        key={method}
        control={control}
        name="secret"
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
        {...field}
      />
      <ErrorNotice error={error} />
      <Button
        label="Sign in"
        busy={formState.isSubmitting}
        onPress={() => void submit()}
      />
      <Text variant="small" tone="secondary" align="center">
        {help}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { marginTop: 72, marginBottom: spacing.section },
});
