import type { ReactNode } from "react";
import type { TextStyle } from "react-native";
import { radii, spacing, typeScale, useColors } from "../theme";
import { Stack } from "./Layout";
import { Text } from "./Text";

export interface FieldWording {
  label: string;
  hint?: string;
  error?: string;
}

/** The box that every kind of input shares. */
export function useFieldBox(error?: string): TextStyle {
  const colors = useColors();
  return {
    fontFamily: typeScale.input.fontFamily,
    fontSize: typeScale.input.fontSize,
    color: colors.ink,
    backgroundColor: colors.card,
    borderColor: error ? colors.danger : colors.outline,
    borderWidth: 1,
    borderRadius: radii.row,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  };
}

/** A label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldWording & { children: ReactNode }): ReactNode {
  return (
    <Stack gap={6}>
      <Text variant="caption">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </Stack>
  );
}
