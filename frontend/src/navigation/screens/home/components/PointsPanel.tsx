import {
  nearestGain,
  type PointsSummary,
  sumOfPoints,
} from "@gym-check/common";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, Row, Stack, Tappable, Text } from "../../../../components";
import { useToday } from "../../../../hooks/useToday";
import { spacing, useTextScale } from "../../../../theme";
import {
  formatCount,
  formatNumber,
  formatSigned,
  joinFacts,
} from "../../../../utils/format";
import { formatDay } from "../../../../utils/formatDate";
import { LevelBar } from "../../points/components/LevelBar";
import { WeekDots } from "../../points/components/WeekDots";
import { useWaitingWorkouts } from "../../points/useWaitingWorkouts";

/** Beyond these, the line would take four rows and the total would leave a small phone. */
const LONG_SENTENCE_CHARS = 40;
const LONG_TOTAL = 10_000;
const SENTENCE_WIDTH = 280;

function keepLastWordsTogether(sentence: string): string {
  return sentence.replace(/ (\S{1,5})$/, "\u00A0$1");
}

export function PointsPanel({
  summary,
}: {
  summary: PointsSummary;
}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const workouts = useWaitingWorkouts(summary);
  const waiting = workouts.flatMap(({ awards }) => awards);
  const waitingPoints = sumOfPoints(waiting);
  const waitingNote =
    workouts.length > 0 &&
    joinFacts(
      waitingPoints > 0 && formatSigned(waitingPoints),
      `${formatCount(workouts.length, "workout")} waiting to sync`,
    );
  const sentence = nearestGain(summary, today, waiting);
  const maxWidth = SENTENCE_WIDTH * useTextScale();
  const { total } = summary;
  return (
    <>
      <Stack gap={spacing.xs} style={[styles.line, { maxWidth }]}>
        <Text variant="label" align="center">
          {formatDay(today)}
        </Text>
        <Text
          heading
          align="center"
          variant={
            sentence.length > LONG_SENTENCE_CHARS ? "longHeadline" : "headline"
          }
        >
          {keepLastWordsTogether(sentence)}
        </Text>
      </Stack>
      <Tappable
        aria-label={joinFacts(formatCount(total, "point"), waitingNote)}
        accessibilityHint="Opens your statement"
        onPress={() => navigation.navigate("Points")}
        style={styles.total}
      >
        <Text variant={total < LONG_TOTAL ? "clock92" : "hero60"}>
          {formatNumber(total)}
        </Text>
        <Row gap={2}>
          <Text variant="label">Points</Text>
          <Icon name="chevron-forward" size={12} tone="secondary" />
        </Row>
        {waitingNote && (
          <Row gap={6} style={styles.waiting}>
            <Icon name="cloud-upload-outline" size={16} tone="secondary" />
            <Text variant="caption" style={styles.note}>
              {waitingNote}
            </Text>
          </Row>
        )}
      </Tappable>
      <LevelBar total={total} />
      <WeekDots ledger={summary.recent} waiting={waiting} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: "center", marginTop: spacing.sm },
  total: { alignItems: "center", marginBottom: spacing.sm },
  note: { flexShrink: 1 },
  waiting: { marginTop: spacing.sm },
});
