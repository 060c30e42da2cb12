import type { ReactNode } from "react";
import { Switch } from "react-native";
import { useColors } from "../theme";

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({
  label,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactNode {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={value}
      disabled={disabled}
      trackColor={{ true: colors.ink, false: colors.outline }}
      thumbColor={value ? colors.onInk : colors.onScrim}
      onValueChange={onChange}
    />
  );
}
