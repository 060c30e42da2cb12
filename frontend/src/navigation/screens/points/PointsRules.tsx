import {
  CHECK_IN_POINTS,
  DAY_MS,
  HOUR_MS,
  LATE_SYNC_LIMIT_MS,
  MEDALS_PER_MONTH,
  MONTH_CLOSE_TIME,
  POINTS_PER_LEVEL,
  SESSION_TIMEOUT_MS,
  WEEK_POINTS,
  WORKOUT_POINTS,
  WORKOUTS_PER_WEEK,
} from "@gym-check/common";
import type { ReactNode } from "react";
import {
  ListRow,
  Screen,
  SectionLabel,
  Stack,
  Text,
} from "../../../components";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { spacing } from "../../../theme";
import { formatSigned } from "../../../utils/format";
import { REASON_TITLES } from "./wording";

const EARNINGS = [
  {
    title: REASON_TITLES.checkin,
    terms: "Once a day",
    points: CHECK_IN_POINTS,
  },
  {
    title: REASON_TITLES.workout,
    terms: "At least one set done, once a day",
    points: WORKOUT_POINTS,
  },
  {
    title: REASON_TITLES.week,
    terms: `Workouts on ${WORKOUTS_PER_WEEK} different days, Monday to Sunday`,
    points: WEEK_POINTS,
  },
  { title: "Challenges and events", terms: "Each shows its own bonus" },
];

function topics(timeZone: string): Record<string, string> {
  return {
    "Levels and streaks": `Every ${POINTS_PER_LEVEL} points is a level. Your streak counts completed weeks in a row; the running week cannot break it until it has ended.`,
    "Ranking and medals": `The ranking adds up one month's points, and a tie goes to whoever got there first. A month closes at ${MONTH_CLOSE_TIME} on the 1st of the next, when its top ${MEDALS_PER_MONTH} get a medal. If you choose to be hidden you keep your place and your medal, and only you and the staff see them.`,
    "Which day counts": `Days follow the gym's clock (${timeZone.replaceAll("_", " ")}). A workout belongs to the day on which you started it, and earns nothing if it stays open for ${SESSION_TIMEOUT_MS / HOUR_MS} hours.`,
    "No signal": `Keep training. The workout is saved on your phone and its points show as waiting. Open the app online within ${LATE_SYNC_LIMIT_MS / DAY_MS} days to collect them, and before the month closes for them to count in the ranking.`,
    Corrections:
      "An admin can void an entry, and your statement then gives the reason. A voided check-in or workout cannot be redone that day. A bonus that depended on it is voided too, and you can earn the bonus back on another day. A ranking that is already final stays as it is.",
  };
}

export function PointsRules(): ReactNode {
  const timeZone = useTimeZone();
  return (
    <Screen title="How points work">
      <Stack gap={6}>
        {EARNINGS.map(({ title, terms, points }) => (
          <ListRow
            key={title}
            title={title}
            detail={terms}
            value={
              points && <Text variant="metric">{formatSigned(points)}</Text>
            }
          />
        ))}
      </Stack>
      {Object.entries(topics(timeZone)).map(([topic, rule]) => (
        <Stack key={topic} gap={spacing.xs}>
          <SectionLabel label={topic} />
          <Text>{rule}</Text>
        </Stack>
      ))}
    </Screen>
  );
}
