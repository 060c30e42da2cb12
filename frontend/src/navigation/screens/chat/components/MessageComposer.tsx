import { MAX_AUDIO_SEC, MAX_MESSAGE_LENGTH } from "@gym-check/common";
import { randomUUID } from "expo-crypto";
import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sendMessage } from "../../../../api/sendMessage";
import {
  Composer,
  DiscardGuard,
  ErrorNotice,
  Icon,
  Notice,
  RoundButton,
  Row,
  Stack,
  Surface,
  Text,
} from "../../../../components";
import { openSettingsAction } from "../../../../device/appSettings";
import { radii, spacing, TAP_SIZE } from "../../../../theme";
import { formatClock, joinFacts } from "../../../../utils/format";
import { useClipDraft, type ClipDraft } from "../useClipDraft";

interface Props {
  threadId: string;
  isWatched: boolean;
}

export function MessageComposer({ threadId, isWatched }: Props): ReactNode {
  const clip = useClipDraft(threadId, isWatched);
  const unconfirmed = useRef<{ id: string; text: string }>(undefined);
  const hasClip = clip.phase !== "none" && clip.phase !== "starting";

  // A second try keeps the id, in case the first arrived and only its answer was lost.
  async function sendText(text: string): Promise<void> {
    if (unconfirmed.current?.text !== text)
      unconfirmed.current = { id: randomUUID(), text };
    await sendMessage({ threadId, ...unconfirmed.current });
    unconfirmed.current = undefined;
  }

  return (
    <Stack gap={spacing.sm}>
      {clip.isDenied && (
        <Notice
          icon="mic-off-outline"
          message="Microphone access is off, so you cannot record. You can still type."
          action={openSettingsAction}
        />
      )}
      <ErrorNotice
        error={clip.error}
        action={
          clip.phase === "held"
            ? { label: "Retry", onPress: clip.send }
            : undefined
        }
      />
      {hasClip && <ClipBar clip={clip} />}
      <DiscardGuard when={hasClip} />
      {/* Hidden rather than removed, which keeps what was typed. */}
      <View style={hasClip && styles.hidden}>
        <Composer
          label="Message"
          maxLength={MAX_MESSAGE_LENGTH}
          onSend={sendText}
          isGuarded={hasClip}
          leading={
            <RoundButton
              icon={clip.isDenied ? "mic-off-outline" : "mic-outline"}
              label="Record audio"
              disabled={clip.isDenied || clip.phase === "starting"}
              onPress={clip.record}
            />
          }
        />
      </View>
    </Stack>
  );
}

function ClipBar({ clip }: { clip: ClipDraft }): ReactNode {
  const isRecording = clip.phase === "recording";
  const isSending = clip.phase === "sending";
  const length = formatClock(clip.lengthSec);
  return (
    <Row>
      <RoundButton
        icon="trash-outline"
        label="Discard audio"
        disabled={isSending}
        onPress={clip.discard}
      />
      <Surface radius={radii.card} style={styles.status}>
        <Icon
          name="mic"
          size={18}
          tone={isRecording ? "danger" : "secondary"}
        />
        <Text variant="small" style={styles.words}>
          {isRecording
            ? joinFacts(
                "Recording",
                `${length} of ${formatClock(MAX_AUDIO_SEC)}`,
              )
            : joinFacts(isSending ? "Sending" : "Not sent yet", length)}
        </Text>
      </Surface>
      <RoundButton
        filled
        icon="arrow-up"
        label="Send audio"
        disabled={isSending}
        onPress={clip.send}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
  status: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: TAP_SIZE,
    paddingHorizontal: spacing.md,
  },
  words: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
