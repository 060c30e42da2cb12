import { NO_POINTS_MESSAGES } from "@gym-check/common";
import type { ReactNode } from "react";
import { Button, EmptyState, Metrics, Screen } from "../../../components";
import { SetAsideWorkouts } from "../../../components/SetAsideWorkouts";
import { useAppSelector } from "../../../store/hooks";
import {
  selectLastEnded,
  selectUnsyncedWorkouts,
} from "../../../store/session/selectors";
import { formatCount, joinFacts } from "../../../utils/format";
import { sessionMetrics } from "../../../utils/sessionMetrics";
import type { ScreenProps } from "../../params";
import { useOpenTab } from "../../useOpenTab";
import { AwardsView } from "../points/AwardsView";

export function FinishedScreen({
  navigation,
}: ScreenProps<"WorkoutFinished">): ReactNode {
  const openTab = useOpenTab();
  const ended = useAppSelector(selectLastEnded);
  const queued = useAppSelector(selectUnsyncedWorkouts).find(
    (workout) => workout.sessionId === ended?.sessionId,
  );
  const done = <Button label="Done" onPress={() => openTab("Home")} />;
  if (!ended) {
    return (
      <Screen back={false} dock={done}>
        <EmptyState
          title="No workout finished yet"
          message="Start one from the Workout tab."
        />
      </Screen>
    );
  }

  const { body, outcome } = ended;
  const sheetName = body.sheet?.name;
  const metrics = sessionMetrics(body);
  if (queued && queued.refusal !== null) {
    return (
      <Screen back={false} eyebrow={sheetName} title="Not synced" dock={done}>
        <Metrics items={metrics} />
        <SetAsideWorkouts />
      </Screen>
    );
  }

  const isAbandoned = ended.kind === "abandon";
  const reason = outcome?.noPointsReason ?? (isAbandoned && "abandoned");
  const doneCount = body.sets.filter((set) => set.done).length;
  const text = `Finished ${sheetName}: ${formatCount(doneCount, "set")} done.`;
  return (
    <Screen back={false} dock={done}>
      <AwardsView
        eyebrow={joinFacts(sheetName, isAbandoned ? "saved" : "finished")}
        headline={reason ? "Workout saved." : "Good work."}
        metrics={metrics}
        awards={outcome?.awards ?? []}
        waiting={queued !== undefined && !isAbandoned}
        noPoints={reason ? NO_POINTS_MESSAGES[reason] : undefined}
      />
      {doneCount > 0 && !isAbandoned && (
        <Button
          variant="outline"
          size="small"
          icon="create-outline"
          label="Post about it"
          onPress={() => navigation.navigate("NewPost", { text })}
        />
      )}
    </Screen>
  );
}
