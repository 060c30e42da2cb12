import type { ReactNode } from "react";
import { radii, spacing, useColors, useTextScale } from "../../theme";
import { useColorScheme } from "../../theme/useColorScheme";
import { useFieldBox } from "../FieldFrame";
import type { PickerProps } from "./pickerProps";

export function Picker({
  label,
  mode,
  value,
  onChange,
  error,
  min,
  max,
}: PickerProps): ReactNode {
  const colors = useColors();
  const scheme = useColorScheme();
  const box = useFieldBox(error);
  const textScale = useTextScale();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value}
      min={min}
      // Without a limit the browser takes years of six digits.
      max={max ?? (mode === "date" ? "9999-12-31" : undefined)}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: "border-box",
        width: "100%",
        minHeight: Number(box.minHeight),
        padding: `0 ${spacing.lg}px`,
        border: `1px solid ${String(box.borderColor)}`,
        borderRadius: radii.row,
        background: colors.card,
        color: colors.ink,
        colorScheme: scheme === "dark" ? "dark" : "light",
        fontFamily: box.fontFamily,
        fontSize: Number(box.fontSize) * textScale,
      }}
    />
  );
}
