import { dayAt, type ChatMessage } from "@gym-check/common";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Stack, Surface, Text } from "../../../../components";
import { useTimeZone } from "../../../../hooks/useTimeZone";
import { radii, spacing, useColors } from "../../../../theme";
import { joinFacts } from "../../../../utils/format";
import { formatDay, formatTime } from "../../../../utils/formatDate";
import { Clip } from "./Clip";

interface Props {
  message: ChatMessage;
  previous: ChatMessage | undefined;
  /** From the reader's side: the member, or anyone on the team. */
  isOurs: boolean;
  isPlaying: boolean;
  onPlayingChange: (isPlaying: boolean) => void;
}

export function MessageBubble({
  message,
  previous,
  isOurs,
  ...playing
}: Props): ReactNode {
  const colors = useColors();
  const timeZone = useTimeZone();
  const day = dayAt(Date.parse(message.at), timeZone);
  const startsDay =
    !previous || dayAt(Date.parse(previous.at), timeZone) !== day;
  const tone = isOurs ? "onInk" : "ink";
  // One root: an inverted list would turn two siblings around.
  return (
    <View>
      {startsDay && (
        <Text variant="micro" align="center" style={styles.day}>
          {formatDay(day)}
        </Text>
      )}
      <Stack gap={2} style={isOurs ? styles.ours : styles.theirs}>
        <Surface
          radius={radii.tile}
          style={[styles.bubble, isOurs && { backgroundColor: colors.ink }]}
        >
          {message.clip ? (
            <Clip clip={message.clip} tone={tone} {...playing} />
          ) : (
            <Text selectable tone={tone}>
              {message.text}
            </Text>
          )}
        </Surface>
        <Text variant="caption" style={styles.byline}>
          {joinFacts(
            isOurs && !message.fromStaff ? "You" : message.authorName,
            formatTime(message.at, timeZone),
          )}
        </Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.md },
  ours: { alignItems: "flex-end" },
  theirs: { alignItems: "flex-start" },
  bubble: {
    maxWidth: "80%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  byline: { paddingHorizontal: spacing.xs },
});
