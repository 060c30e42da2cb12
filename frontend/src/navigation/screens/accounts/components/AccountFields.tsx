import { role, routes, type Role, type RouteInput } from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import {
  Controller,
  useForm,
  type Control,
  type UseFormReturn,
} from "react-hook-form";
import { FormField, SegmentedControl, Text } from "../../../../components";
import { EMAIL_FIELD } from "../../../../constants/fieldKinds";
import { ROLE_LABELS } from "../../staff/wording";

type AccountValues = RouteInput<typeof routes.createMember>["body"];

const ROLE_CHOICES = role.options.map((value) => ({
  value,
  label: ROLE_LABELS[value],
}));

const ROLE_HINTS: Record<Role, string> = {
  member: "Checks in, trains and earns points.",
  instructor:
    "Follows members, writes sheets and answers chat. Staff who train need a member account too.",
  admin:
    "Does all that an instructor does, and manages accounts, keys and the gym's rules.",
};

export function useAccountForm({
  firstName,
  lastName,
  email,
  role,
}: AccountValues): UseFormReturn<AccountValues> {
  return useForm({
    resolver: zodResolver(routes.createMember.body),
    defaultValues: { firstName, lastName, email, role },
  });
}

export function AccountFields({
  control,
}: {
  control: Control<AccountValues>;
}): ReactNode {
  // These are someone else's details, so the admin's own are not offered.
  const shared = { control, autoComplete: "off" } as const;
  return (
    <>
      <FormField
        {...shared}
        name="firstName"
        label="First name"
        autoCapitalize="words"
      />
      <FormField
        {...shared}
        name="lastName"
        label="Last name"
        autoCapitalize="words"
      />
      <FormField {...EMAIL_FIELD} {...shared} name="email" />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <>
            <SegmentedControl
              label="Role"
              options={ROLE_CHOICES}
              value={field.value}
              onChange={field.onChange}
            />
            <Text variant="caption">{ROLE_HINTS[field.value ?? "member"]}</Text>
          </>
        )}
      />
    </>
  );
}
