import { type ReactNode, useState } from "react";
import { useTimeZone } from "../hooks/useTimeZone";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { retryWorkout } from "../store/session/actions";
import { pointsGivenUp } from "../store/session/events";
import {
  selectUnsyncedWorkouts,
  type UnsyncedWorkout,
} from "../store/session/selectors";
import { spacing } from "../theme";
import { formatDateTime } from "../utils/formatDate";
import { Button } from "./Button";
import { Stack } from "./Layout";
import { Surface } from "./Surface";
import { Text } from "./Text";

/** The workouts that the server refused, each with its way out. Nothing when there are none. */
export function SetAsideWorkouts(): ReactNode {
  return useAppSelector(selectUnsyncedWorkouts)
    .filter((workout) => workout.refusal !== null)
    .map((workout) => (
      <SetAsideWorkout key={workout.sessionId} workout={workout} />
    ));
}

function SetAsideWorkout({ workout }: { workout: UnsyncedWorkout }): ReactNode {
  const dispatch = useAppDispatch();
  const timeZone = useTimeZone();
  const [isRetrying, setIsRetrying] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function retry(): Promise<void> {
    setIsRetrying(true);
    setProblem(await dispatch(retryWorkout(workout)));
    setIsRetrying(false);
  }

  return (
    <Surface padded>
      <Stack>
        <Stack gap={spacing.xs}>
          <Text variant="micro">Not synced · saved on this phone</Text>
          <Text variant="listTitle">{workout.sheetName}</Text>
          <Text variant="caption">
            {formatDateTime(workout.body.startedAt, timeZone)}
          </Text>
          <Text variant="small" tone="danger" role="alert">
            {problem ?? workout.refusal}
          </Text>
        </Stack>
        <Stack gap={spacing.xs}>
          <Button
            size="small"
            label="Retry"
            busy={isRetrying}
            onPress={() => void retry()}
          />
          {workout.kind === "finish" && (
            <Button
              size="small"
              variant="plain"
              label="Save without points"
              onPress={() =>
                dispatch(pointsGivenUp({ sessionId: workout.sessionId }))
              }
            />
          )}
        </Stack>
      </Stack>
    </Surface>
  );
}
