import { dayAt, monthOf, type Session } from "@gym-check/common";
import { type ReactNode, useState } from "react";
import {
  useListSessionsInfiniteQuery,
  useListTrainedDaysQuery,
} from "../../../api/sessionsApi";
import {
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  ScreenHeading,
  SectionLabel,
} from "../../../components";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { useToday } from "../../../hooks/useToday";
import { useAppSelector } from "../../../store/hooks";
import {
  selectUnsyncedWorkouts,
  type UnsyncedWorkout,
} from "../../../store/session/selectors";
import { formatDay } from "../../../utils/formatDate";
import type { ScreenProps } from "../../params";
import { MonthCalendar } from "./components/MonthCalendar";
import { SessionCard } from "./components/SessionCard";

function asSession(workout: UnsyncedWorkout, timeZone: string): Session {
  const { sheetId, startedAt, finishedAt, sets } = workout.body;
  return {
    id: workout.sessionId,
    sheetId,
    sheetName: workout.sheetName,
    state: workout.kind === "finish" ? "finished" : "abandoned",
    day: dayAt(Date.parse(startedAt), timeZone),
    startedAt,
    finishedAt,
    sets,
  };
}

export function HistoryScreen({
  navigation,
}: ScreenProps<"History">): ReactNode {
  const timeZone = useTimeZone();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [day, setDay] = useState<string>();
  const sessions = useListSessionsInfiniteQuery({ query: { day } });
  const trained = useListTrainedDaysQuery({ query: { month } });
  const unsynced = useAppSelector(selectUnsyncedWorkouts)
    .map((workout) => asSession(workout, timeZone))
    .reverse();

  // Without a connection, the workouts kept on the phone still mark their days.
  const loaded = sessions.data?.pages.flatMap((page) => page.sessions) ?? [];
  const trainedDays = new Set([
    ...(trained.data?.days ?? []),
    ...[...loaded, ...unsynced].map((session) => session.day),
  ]);
  const shownUnsynced = unsynced.filter((each) => !day || each.day === day);
  const card = (session: Session, note?: string): ReactNode => (
    <SessionCard
      key={session.id}
      session={session}
      timeZone={timeZone}
      note={note}
      onOpenExercise={(exerciseName) =>
        navigation.navigate("BestWeights", { exerciseName })
      }
    />
  );

  return (
    <Screen scroll={false}>
      <PagedList
        query={{ ...sessions, data: sessions.currentData }}
        itemsOf={(page) =>
          page.sessions.filter(({ id }) => unsynced.every((u) => u.id !== id))
        }
        keyOf={(session) => session.id}
        renderItem={(session) => card(session)}
        onRefresh={() => void trained.refetch()}
        gap={12}
        screenful={3}
        header={
          <>
            <ScreenHeading title="History" />
            <MonthCalendar
              month={month}
              today={today}
              trainedDays={trainedDays}
              selectedDay={day}
              onMonthChange={setMonth}
              onDayPress={(pressed) =>
                setDay(pressed === day ? undefined : pressed)
              }
            />
            <ListRow
              title="Best weight by exercise"
              onPress={() => navigation.navigate("TrainedExercises")}
            />
            <SectionLabel
              label={day ? formatDay(day) : "Workouts"}
              action={
                day
                  ? { label: "Show all", onPress: () => setDay(undefined) }
                  : undefined
              }
            />
            {shownUnsynced.map((session) => card(session, "Not synced"))}
          </>
        }
        empty={
          shownUnsynced.length === 0 && (
            <EmptyState
              message={
                day
                  ? "No workout on this day."
                  : "Finish a workout and it shows up here."
              }
            />
          )
        }
      />
    </Screen>
  );
}
