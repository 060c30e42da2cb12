import {
  type LedgerLine,
  WEEK_POINTS,
  weekProgress,
  WORKOUTS_PER_WEEK,
} from "@gym-check/common";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Row, SectionLabel, Stack, Text } from "../../../../components";
import { useToday } from "../../../../hooks/useToday";
import { radii, spacing, useColors } from "../../../../theme";
import { formatSigned, joinFacts } from "../../../../utils/format";
import { formatWeekday } from "../../../../utils/formatDate";

interface Props {
  ledger: readonly LedgerLine[];
  /** Expected lines, drawn as rings and left out of the count. */
  waiting?: readonly LedgerLine[];
}

export function WeekDots({ ledger, waiting = [] }: Props): ReactNode {
  const today = useToday();
  const { days, scoredDays, completed } = weekProgress(ledger, today);
  const expected = weekProgress(waiting, today).days;
  return (
    <Stack gap={spacing.sm}>
      <SectionLabel
        label="This week"
        detail={
          completed
            ? joinFacts(`${scoredDays} days`, "complete")
            : joinFacts(
                `${scoredDays} of ${WORKOUTS_PER_WEEK} days`,
                formatSigned(WEEK_POINTS),
              )
        }
      />
      <Row spread gap={0}>
        {days.map(({ day, scored }, index) => (
          <Dot
            key={day}
            day={day}
            isToday={day === today}
            scored={scored}
            waiting={!scored && Boolean(expected[index]?.scored)}
          />
        ))}
      </Row>
    </Stack>
  );
}

interface DotProps {
  day: string;
  isToday: boolean;
  scored: boolean;
  waiting: boolean;
}

function Dot({ day, isToday, scored, waiting }: DotProps): ReactNode {
  const colors = useColors();
  const weekday = formatWeekday(day);
  const state = scored ? "trained" : waiting ? "waiting to sync" : "no workout";
  return (
    <View
      accessible
      role="img"
      aria-label={`${weekday}${isToday ? ", today" : ""}: ${state}`}
      style={styles.day}
    >
      <Text variant="micro">{weekday[0]}</Text>
      <View
        style={[
          styles.ring,
          isToday && [styles.today, { borderColor: colors.ink }],
        ]}
      >
        <View
          style={[
            styles.dot,
            { backgroundColor: scored ? colors.streak : colors.hairline },
            waiting && [styles.waiting, { borderColor: colors.streak }],
          ]}
        >
          {scored && <Icon name="checkmark" size={16} tone="onStreak" />}
          {waiting && <Icon name="arrow-up" size={14} />}
        </View>
      </View>
    </View>
  );
}

const centred = {
  alignItems: "center",
  justifyContent: "center",
  borderRadius: radii.pill,
} as const;

const styles = StyleSheet.create({
  day: { alignItems: "center", gap: 2 },
  ring: { ...centred, width: 36, height: 36 },
  today: { borderWidth: 1.5 },
  dot: { ...centred, width: 28, height: 28 },
  waiting: { borderWidth: 2 },
});
