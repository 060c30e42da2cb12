import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, use, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { radii, spacing, TAP_SIZE, typeScale, useColors } from "../theme";
import { DiscardGuard } from "./DiscardGuard";
import { Row, Stack } from "./Layout";
import { ErrorNotice } from "./Notice";
import { RoundButton } from "./RoundButton";
import { Surface } from "./Surface";
import { TextInput } from "./TextInput";

interface Props {
  label: string;
  maxLength: number;
  /** If it rejects, the text stays and the error is shown. */
  onSend: (text: string) => Promise<unknown>;
  leading?: ReactNode;
  /** Takes the send button's place while nothing is typed. */
  trailing?: ReactNode;
  /** The screen is already asking before it closes, and one question is enough. */
  isGuarded?: boolean;
}

export function Composer({
  label,
  maxLength,
  onSend,
  leading,
  trailing,
  isGuarded,
}: Props): ReactNode {
  const colors = useColors();
  const [text, setText] = useState("");
  const [sending, setSending] = useState(false);
  const [error, setError] = useState<unknown>();
  // A tab keeps its text when it is left; a screen on a stack does not.
  const canBeClosed = use(NavigationContext)?.getState()?.type === "stack";
  const blank = text.trim() === "";

  async function send(): Promise<void> {
    setSending(true);
    setError(undefined);
    try {
      await onSend(text.trim());
      // Whatever was typed while the message was on its way stays.
      setText((now) => (now.startsWith(text) ? now.slice(text.length) : now));
    } catch (failure) {
      setError(failure);
    }
    setSending(false);
  }

  return (
    <Stack gap={spacing.sm}>
      {canBeClosed && <DiscardGuard when={!blank && !sending && !isGuarded} />}
      <ErrorNotice error={error} />
      <Row style={styles.bottomAligned}>
        {leading}
        <Surface radius={radii.card} style={styles.pill}>
          <TextInput
            multiline
            // A browser's text area starts two lines high; on a phone this would stop it growing.
            numberOfLines={Platform.OS === "web" ? 1 : undefined}
            aria-label={label}
            placeholder={label}
            value={text}
            maxLength={maxLength}
            onChangeText={setText}
            style={[styles.input, { color: colors.ink }]}
          />
        </Surface>
        {blank && trailing ? (
          trailing
        ) : (
          <RoundButton
            filled
            icon="arrow-up"
            label="Send"
            disabled={blank || sending}
            onPress={() => void send()}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bottomAligned: { alignItems: "flex-end" },
  pill: { flex: 1 },
  input: {
    ...typeScale.input,
    minHeight: TAP_SIZE,
    maxHeight: 110,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: radii.card,
  },
});
