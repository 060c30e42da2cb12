import type { ReactNode } from "react";
import { useListTrainedExercisesQuery } from "../../../api/sessionsApi";
import {
  EmptyState,
  ListRow,
  QueryState,
  Screen,
  Stack,
} from "../../../components";
import { formatKg } from "../../../utils/sessionMetrics";
import type { ScreenProps } from "../../params";

export function TrainedExercisesScreen({
  navigation,
}: ScreenProps<"TrainedExercises">): ReactNode {
  const query = useListTrainedExercisesQuery();
  return (
    <Screen eyebrow="Best weight" title="Exercises">
      <QueryState query={query}>
        {({ exercises }) => (
          <Stack gap={6}>
            {exercises.length === 0 && (
              <EmptyState message="Mark a set done and its exercise shows up here." />
            )}
            {exercises.map(({ exerciseName, bestKg }) => (
              <ListRow
                key={exerciseName}
                title={exerciseName}
                value={formatKg(bestKg)}
                onPress={() =>
                  navigation.navigate("BestWeights", { exerciseName })
                }
              />
            ))}
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
}
