import { routes } from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useGetHealthQuery, useSetUpMutation } from "../../../api/authApi";
import {
  Button,
  EmptyState,
  ErrorNotice,
  FormField,
  Screen,
  SectionLabel,
} from "../../../components";
import { phoneTimeZone } from "../../../hooks/useTimeZone";
import { acceptCredentials } from "../../../store/authThunks";
import { useAppDispatch } from "../../../store/hooks";
import type { ScreenProps } from "../../params";
import { BirthDateField } from "./BirthDateField";
import {
  EMAIL_FIELD,
  NEW_PASSWORD_FIELD,
  TIME_ZONE_FIELD,
} from "../../../constants/fieldKinds";

const TITLE = "Set up your gym";
const setUpForm = routes.setUp.body.omit({ setupToken: true });

export function SetUpScreen({
  navigation,
  route,
}: ScreenProps<"SetUp">): ReactElement {
  const { data: health } = useGetHealthQuery();
  const token = route.params?.token;
  if (token && !health?.setUp) return <SetUpForm setupToken={token} />;
  return (
    <Screen title={TITLE} back={false}>
      <EmptyState
        message={
          health?.setUp
            ? "This gym is already set up."
            : "This link is not complete. Open the whole set-up link that the server printed when it started."
        }
        action={{
          label: "Go to sign-in",
          onPress: () => navigation.popTo("SignIn"),
        }}
      />
    </Screen>
  );
}

function SetUpForm({ setupToken }: { setupToken: string }): ReactElement {
  const dispatch = useAppDispatch();
  const [setUp, { error }] = useSetUpMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(setUpForm),
    defaultValues: {
      gymName: "",
      timeZone: phoneTimeZone(),
      admin: {
        firstName: "",
        lastName: "",
        email: "",
        password: "",
        birthDate: "",
      },
    },
  });

  const submit = handleSubmit(async (typed) => {
    const { data } = await setUp({ body: { ...typed, setupToken } });
    if (data) await dispatch(acceptCredentials(data));
  });

  return (
    <Screen
      title={TITLE}
      subtitle="This creates the gym and its first admin. The link works once."
      back={false}
      footer={<ErrorNotice error={error} />}
      dock={
        <Button
          label="Create gym"
          busy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <SectionLabel label="The gym" />
      <FormField control={control} name="gymName" label="Gym name" />
      <FormField control={control} name="timeZone" {...TIME_ZONE_FIELD} />
      <SectionLabel label="You, its admin" />
      <FormField
        control={control}
        name="admin.firstName"
        label="First name"
        autoComplete="given-name"
      />
      <FormField
        control={control}
        name="admin.lastName"
        label="Last name"
        autoComplete="family-name"
      />
      <BirthDateField control={control} name="admin.birthDate" />
      <FormField control={control} name="admin.email" {...EMAIL_FIELD} />
      <FormField
        control={control}
        name="admin.password"
        label="Password"
        {...NEW_PASSWORD_FIELD}
      />
    </Screen>
  );
}
