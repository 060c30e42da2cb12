import type { TextInputProps } from "react-native";

const VERBATIM = {
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies TextInputProps;

export const EMAIL_FIELD = {
  ...VERBATIM,
  label: "E-mail",
  inputMode: "email",
  autoComplete: "email",
} as const;

export const CURRENT_PASSWORD_FIELD = {
  ...VERBATIM,
  secureTextEntry: true,
  autoComplete: "current-password",
} as const;

export const NEW_PASSWORD_FIELD = {
  ...VERBATIM,
  secureTextEntry: true,
  autoComplete: "new-password",
  hint: "At least 8 characters.",
} as const;

export const TIME_ZONE_FIELD = {
  ...VERBATIM,
  label: "Time zone",
  hint: "Days, weeks and months of points follow this clock.",
} as const;
