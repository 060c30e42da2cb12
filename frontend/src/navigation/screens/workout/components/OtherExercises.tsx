import type { ReactNode } from "react";
import { shallowEqual } from "react-redux";
import { Icon, ListRow, SectionLabel, Stack } from "../../../../components";
import { useAppDispatch, useAppSelector } from "../../../../store/hooks";
import type { RootState } from "../../../../store/rootReducer";
import { exerciseOpened } from "../../../../store/session/events";
import { selectOpenSession } from "../../../../store/session/selectors";
import { formatTarget } from "../wording";

function selectDoneCounts(state: RootState): number[] {
  const counts: number[] = [];
  for (const { exerciseIndex, done } of selectOpenSession(state)?.sets ?? []) {
    counts[exerciseIndex] = (counts[exerciseIndex] ?? 0) + Number(done);
  }
  return counts;
}

/** The rest of the sheet. Any exercise can be opened, since a machine may be taken. */
export function OtherExercises({
  shownIndex,
}: {
  shownIndex: number;
}): ReactNode {
  const dispatch = useAppDispatch();
  const exercises = useAppSelector(
    (state) => selectOpenSession(state)?.exercises,
  );
  const doneCounts = useAppSelector(selectDoneCounts, shallowEqual);
  const all = (exercises ?? []).map((exercise, index) => {
    const doneCount = doneCounts[index] ?? 0;
    return { exercise, index, doneCount, isDone: doneCount === exercise.sets };
  });
  const later = all.slice(shownIndex + 1);
  const earlier = all.slice(0, shownIndex);
  const sections = {
    "Up next": [...later, ...earlier].filter(({ isDone }) => !isDone),
    Done: [...earlier, ...later].filter(({ isDone }) => isDone),
  };

  return Object.entries(sections)
    .filter(([, rows]) => rows.length > 0)
    .map(([label, rows]) => (
      <Stack key={label} gap={6}>
        <SectionLabel label={label} />
        {rows.map(({ exercise, index, doneCount, isDone }) => (
          <ListRow
            key={index}
            title={exercise.exerciseName}
            value={
              doneCount > 0
                ? `${doneCount} of ${exercise.sets}`
                : formatTarget(exercise)
            }
            trailing={isDone ? <Icon name="checkmark" size={16} /> : undefined}
            onPress={() => dispatch(exerciseOpened(index))}
          />
        ))}
      </Stack>
    ));
}
