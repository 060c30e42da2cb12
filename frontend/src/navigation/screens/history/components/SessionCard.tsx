import {
  NO_POINTS_MESSAGES,
  type ObservedSession,
  type Session,
  type SessionState,
} from "@gym-check/common";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import {
  Card,
  Chip,
  Divider,
  Icon,
  Metrics,
  Row,
  Stack,
  Tappable,
  Text,
} from "../../../../components";
import { radii, spacing } from "../../../../theme";
import { formatDateTime } from "../../../../utils/formatDate";
import { sessionMetrics } from "../../../../utils/sessionMetrics";
import { DoneSets } from "./DoneSets";

const STATE_MARKS: Record<SessionState, string | undefined> = {
  in_progress: "In progress",
  abandoned: "Unfinished",
  finished: undefined,
};

interface Props {
  /** Staff also see whether the member checked in that day. */
  session: Session | ObservedSession;
  timeZone: string;
  note?: string;
  onOpenExercise?: (exerciseName: string) => void;
}

/** A workout in a list, which opens to its sets. */
export function SessionCard({
  session,
  timeZone,
  note,
  onOpenExercise,
}: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const marks = [
    note,
    STATE_MARKS[session.state],
    "checkedIn" in session &&
      (session.checkedIn ? "Checked in" : "No check-in that day"),
  ].filter((mark) => typeof mark === "string");
  return (
    <Card>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.summary}
      >
        <Row>
          <Stack gap={spacing.xs} style={styles.words}>
            <Text variant="label">
              {formatDateTime(session.startedAt, timeZone)}
            </Text>
            <Text variant="cardTitle">{session.sheetName}</Text>
          </Stack>
          <Icon
            name={isOpen ? "chevron-up" : "chevron-down"}
            size={16}
            tone="secondary"
          />
        </Row>
        <Metrics spread items={sessionMetrics(session)} />
        {marks.length > 0 && (
          <Row wrap>
            {marks.map((mark) => (
              <Chip key={mark} label={mark} />
            ))}
          </Row>
        )}
      </Tappable>
      {isOpen && (
        <Stack gap={spacing.sm} style={styles.detail}>
          <Divider />
          <DoneSets sets={session.sets} onOpenExercise={onOpenExercise} />
          {session.noPointsReason && (
            <Text variant="caption">
              {NO_POINTS_MESSAGES[session.noPointsReason]}
            </Text>
          )}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: 18, borderRadius: radii.card },
  words: { flex: 1 },
  detail: { paddingHorizontal: 18, paddingBottom: 18 },
});
