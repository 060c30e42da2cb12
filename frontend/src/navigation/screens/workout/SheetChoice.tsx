import { hasTimedOut, type Sheet } from "@gym-check/common";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import {
  Button,
  EmptyState,
  ListRow,
  MissingData,
  Notice,
  RoundButton,
  Screen,
  SectionLabel,
  Stack,
} from "../../../components";
import { SetAsideWorkouts } from "../../../components/SetAsideWorkouts";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { useTodaysSheets } from "../../../hooks/useTodaysSheets";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { startWorkout } from "../../../store/session/actions";
import { selectLastEnded } from "../../../store/session/selectors";
import { formatCount, joinFacts } from "../../../utils/format";
import { useOpenTab } from "../../useOpenTab";
import { RestSettingsButton } from "./components/RestSettingsButton";
import { formatPlan } from "./wording";

function sizeOf({ exercises }: Sheet): string {
  const sets = exercises.reduce((sum, exercise) => sum + exercise.sets, 0);
  return joinFacts(
    formatCount(exercises.length, "exercise"),
    formatCount(sets, "set"),
  );
}

/** The Workout tab while no session is open. */
export function SheetChoice(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { query, sheets, today, lastSets } = useTodaysSheets();
  const [pickedId, setPickedId] = useState<string>();
  useRefetchOnFocus(query.refetch);

  const sheet = sheets.find(({ id }) => id === pickedId) ?? today;
  const others = sheets.filter((other) => other !== sheet);

  return (
    <Screen
      eyebrow={sheet && (sheet === today ? "Today's sheet" : "Your choice")}
      title={sheet?.name ?? "Workout"}
      subtitle={sheet && sizeOf(sheet)}
      actions={
        <>
          <RoundButton
            icon="calendar-outline"
            label="History"
            onPress={() => navigation.navigate("History")}
          />
          <RestSettingsButton />
        </>
      }
      dock={
        sheet && (
          <Button
            label="Start workout"
            onPress={() => dispatch(startWorkout(sheet, lastSets))}
          />
        )
      }
    >
      <SetAsideWorkouts />
      <TimeoutNotice />
      {!query.data && <MissingData query={query} />}
      {query.data && !sheet && (
        <EmptyState
          icon="barbell-outline"
          title="No sheet yet"
          message="Ask your instructor for a workout sheet. It shows up here as soon as it is written."
          action={{ label: "Ask in chat", onPress: () => openTab("Chat") }}
        />
      )}
      <Stack gap={6}>
        {sheet?.exercises.map((exercise, index) => (
          <ListRow
            key={index}
            title={exercise.exerciseName}
            value={formatPlan(exercise)}
          />
        ))}
      </Stack>
      {others.length > 0 && <SectionLabel label="Other sheets" />}
      <Stack gap={6}>
        {others.map((other) => (
          <ListRow
            key={other.id}
            title={other.name}
            detail={joinFacts(other === today && "Today's", sizeOf(other))}
            onPress={() => setPickedId(other.id)}
          />
        ))}
      </Stack>
    </Screen>
  );
}

function TimeoutNotice(): ReactNode {
  const body = useAppSelector(selectLastEnded)?.body;
  if (!body) return null;
  if (!hasTimedOut(Date.parse(body.startedAt), Date.parse(body.finishedAt))) {
    return null;
  }
  return (
    <Notice
      icon="time-outline"
      message="Your last workout was open for 4 hours, so it ended without points. Its sets are in History."
    />
  );
}
