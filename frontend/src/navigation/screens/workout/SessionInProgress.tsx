import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Screen, ScreenHeading, Stack } from "../../../components";
import { RestBar } from "../../../components/rest/RestBar";
import { useAppSelector } from "../../../store/hooks";
import { selectOpenSession } from "../../../store/session/selectors";
import { spacing } from "../../../theme";
import { DiscardButton } from "./components/DiscardButton";
import { FinishButton } from "./components/FinishButton";
import { OtherExercises } from "./components/OtherExercises";
import { SessionStatus } from "./components/SessionStatus";
import { SetRow } from "./components/SetRow";
import { useKeyboardIsOpen } from "./useKeyboardIsOpen";
import { useRevealRow } from "./useRevealRow";
import { formatPlan } from "./wording";

/** Each part selects only what it shows, so a keystroke redraws one row and a tick only the clock. */
export function SessionInProgress({
  sessionId,
}: {
  sessionId: string;
}): ReactNode {
  const keyboardIsOpen = useKeyboardIsOpen();
  const exerciseIndex = useAppSelector(
    (state) => selectOpenSession(state)?.focus.exerciseIndex ?? 0,
  );
  return (
    <Screen
      scroll={false}
      footer={<RestBar />}
      dock={!keyboardIsOpen && <FinishButton sessionId={sessionId} />}
    >
      <ExercisePage key={exerciseIndex} exerciseIndex={exerciseIndex} />
    </Screen>
  );
}

function ExercisePage({ exerciseIndex }: { exerciseIndex: number }): ReactNode {
  const { scrollProps, contentRef, reveal } = useRevealRow();
  const exercise = useAppSelector(
    (state) => selectOpenSession(state)?.exercises[exerciseIndex],
  );
  if (!exercise) return null;
  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <View>
          <SessionStatus />
          <ScreenHeading
            title={exercise.exerciseName}
            subtitle={formatPlan(exercise)}
          />
        </View>
        <Stack gap={6}>
          {Array.from({ length: exercise.sets }, (_, setIndex) => (
            <SetRow
              key={setIndex}
              exerciseIndex={exerciseIndex}
              setIndex={setIndex}
              setCount={exercise.sets}
              reveal={reveal}
            />
          ))}
        </Stack>
        <OtherExercises shownIndex={exerciseIndex} />
        <DiscardButton />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches over the screen's gutter, so that the scroll bar sits at the edge.
  scroll: { flex: 1, marginHorizontal: -spacing.gutter },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
