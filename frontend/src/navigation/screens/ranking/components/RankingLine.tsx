import type { RankingRow } from "@gym-check/common";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Avatar, SplitRow, Surface, Text } from "../../../../components";
import { spacing, useColors, useHasLargeText } from "../../../../theme";
import {
  formatCount,
  formatNumber,
  formatOrdinal,
  joinFacts,
} from "../../../../utils/format";

interface Props extends Omit<RankingRow, "position"> {
  /** Absent for a member who has no place yet. */
  position?: number;
  note?: string;
  /** The member's own line is outlined in the list, and inverted where it is pinned. */
  look?: "own" | "pinned";
}

function describePlace({ position, name, points, note }: Props): string {
  return [
    position && formatOrdinal(position),
    name,
    formatCount(points, "point"),
    note,
  ]
    .filter(Boolean)
    .join(", ");
}

export function RankingLine(place: Props): ReactNode {
  const { position, name, points, note, look } = place;
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const pinned = look === "pinned";
  const tone = pinned ? "onInk" : "ink";
  const quietTone = pinned ? "onInk" : "secondary";
  return (
    <Surface
      accessible
      role="group"
      aria-label={describePlace(place)}
      style={[
        styles.line,
        look && { borderColor: colors.ink },
        pinned && { backgroundColor: colors.ink },
      ]}
    >
      <Text variant="caption" tone={quietTone} style={styles.position}>
        {position ? formatNumber(position) : "–"}
      </Text>
      {!hasLargeText && <Avatar name={name} inverted={pinned} />}
      <SplitRow
        style={styles.words}
        end={
          <Text variant="metric" tone={tone}>
            {formatNumber(points)}
          </Text>
        }
      >
        <Text variant="listTitle" tone={tone}>
          {pinned ? joinFacts(name, note) : name}
        </Text>
        {note && !pinned ? <Text variant="caption">{note}</Text> : null}
      </SplitRow>
    </Surface>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  position: { minWidth: 18, fontVariant: ["tabular-nums"] },
  words: { flex: 1 },
});
