import type { ChatMessage } from "@gym-check/common";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, Tappable, Text } from "../../../../components";
import {
  useClipPlayback,
  type Playback,
} from "../../../../device/clipPlayback";
import { useMediaSource } from "../../../../device/mediaSource";
import { spacing, type Tone } from "../../../../theme";
import { formatClock } from "../../../../utils/format";

type Outcome = NonNullable<Playback["outcome"]>;

const PROBLEMS: Partial<Record<Outcome, string>> = {
  failed: "This clip did not play. Check your connection and try again.",
  recording: "Finish recording to play this clip.",
};

interface Props {
  clip: NonNullable<ChatMessage["clip"]>;
  tone: Tone;
  isPlaying: boolean;
  onPlayingChange: (isPlaying: boolean) => void;
}

export function Clip({
  clip,
  tone,
  isPlaying,
  onPlayingChange,
}: Props): ReactNode {
  const [problem, setProblem] = useState<string>();
  const length = formatClock(Math.max(1, Math.round(clip.durationMs / 1000)));

  function change(plays: boolean, outcome?: Outcome): void {
    setProblem(outcome && PROBLEMS[outcome]);
    onPlayingChange(plays);
  }

  return (
    <>
      <Tappable
        aria-label={`${isPlaying ? "Stop" : "Play"} audio, ${length}`}
        onPress={() => change(!isPlaying)}
        style={styles.control}
      >
        <Icon
          name={isPlaying ? "stop-circle" : "play-circle"}
          size={34}
          tone={tone}
        />
        <Text variant="listTitle" tone={tone} style={styles.time}>
          {isPlaying ? (
            <Position
              url={clip.url}
              onEnd={(outcome) => change(false, outcome)}
            />
          ) : (
            "Audio · "
          )}
          {length}
        </Text>
      </Tappable>
      {problem && (
        <Text variant="caption" tone={tone} role="alert">
          {problem}
        </Text>
      )}
    </>
  );
}

interface PositionProps {
  url: string;
  onEnd: (outcome: Outcome) => void;
}

/** Mounted only while it plays, so a long thread holds one decoder and downloads nothing unasked. */
function Position({ url, onEnd }: PositionProps): ReactNode {
  const { source, failed } = useMediaSource(url);
  const playback = useClipPlayback(source);
  const outcome = failed ? "failed" : playback.outcome;
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (outcome) end(outcome);
  }, [outcome]);
  return `${formatClock(playback.positionSec)} of `;
}

const styles = StyleSheet.create({
  control: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minWidth: 150,
  },
  time: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
