import { CHECK_IN_CODE_LENGTH, normalizeCode } from "@gym-check/common";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import MaskInput from "react-native-mask-input";
import { Button, FieldFrame, useFieldBox } from "../../../components";
import { typeScale, useScaledText } from "../../../theme";

const LABEL = "Check-in code";
const MASK = Array.from({ length: CHECK_IN_CODE_LENGTH }, () => /[A-Za-z0-9]/);

interface Props {
  busy: boolean;
  disabled: boolean;
  onEdit: () => void;
  onSubmit: (code: string) => void;
  /** Shown between the field and its button. */
  children: ReactNode;
}

export function TypedCode({
  busy,
  disabled,
  onEdit,
  onSubmit,
  children,
}: Props): ReactElement {
  const [code, setCode] = useState("");
  const scaled = useScaledText([useFieldBox(), styles.code]);
  const canSubmit = code.length === CHECK_IN_CODE_LENGTH && !disabled;

  function submit(): void {
    if (canSubmit) onSubmit(normalizeCode(code));
  }

  return (
    <>
      <FieldFrame
        label={LABEL}
        hint={`${CHECK_IN_CODE_LENGTH} letters and digits.`}
      >
        <MaskInput
          aria-label={LABEL}
          mask={MASK}
          value={code}
          placeholder=""
          // The mask's own length limit would cut a pasted code that has spaces.
          maxLength={undefined}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          {...scaled}
          onChangeText={(masked) => {
            setCode(masked);
            onEdit();
          }}
          onSubmitEditing={submit}
        />
      </FieldFrame>
      {children}
      <Button
        label="Check in"
        busy={busy}
        disabled={!canSubmit}
        onPress={submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 80,
    fontSize: typeScale.stat.fontSize,
    fontWeight: typeScale.stat.fontWeight,
    letterSpacing: 8,
    textAlign: "center",
    textTransform: "uppercase",
  },
});
