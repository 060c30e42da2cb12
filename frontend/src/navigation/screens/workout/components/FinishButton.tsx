import { NO_POINTS_MESSAGES } from "@gym-check/common";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Button, ConfirmDialog, Notice } from "../../../../components";
import { useRestSheetIsShown } from "../../../../components/rest/useRestSheetIsShown";
import { openSettingsAction } from "../../../../device/appSettings";
import { useDebounced } from "../../../../hooks/useDebounced";
import { useAppSelector, useAppStore } from "../../../../store/hooks";
import type { RootState } from "../../../../store/rootReducer";
import {
  abandonWorkout,
  type FinishRefusal,
  finishWorkout,
} from "../../../../store/session/actions";
import {
  selectLastEnded,
  selectOpenSession,
} from "../../../../store/session/selectors";
import { formatCount } from "../../../../utils/format";

const DOUBLE_TAP_MS = 600;

function countSets(state: RootState, done: boolean): number {
  const sets = selectOpenSession(state)?.sets ?? [];
  return sets.filter((set) => set.done === done).length;
}

export function FinishButton({ sessionId }: { sessionId: string }): ReactNode {
  const store = useAppStore();
  const navigation = useNavigation();
  const hasDoneSet = useAppSelector((state) => countSets(state, true) > 0);
  const setsLeft = useAppSelector((state) => countSets(state, false));
  // The rest's Skip lies right over this button, and a finish cannot be taken back.
  const isCovered = useRestSheetIsShown();
  const wasJustUncovered = useDebounced(isCovered, DOUBLE_TAP_MS) && !isCovered;
  const [isFinishing, setIsFinishing] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const [refusal, setRefusal] = useState<FinishRefusal>();

  function showResult(): void {
    if (selectLastEnded(store.getState())?.sessionId === sessionId) {
      navigation.navigate("WorkoutFinished");
    }
  }

  async function finish(): Promise<void> {
    setIsAsking(false);
    setRefusal(undefined);
    setIsFinishing(true);
    setRefusal(await store.dispatch(finishWorkout()));
    setIsFinishing(false);
    showResult();
  }

  function endWithoutPoints(): void {
    store.dispatch(abandonWorkout());
    showResult();
  }

  return (
    <>
      {refusal && (
        <Notice
          tone="error"
          message={refusal.message}
          action={refusal.cause === "denied" ? openSettingsAction : undefined}
        />
      )}
      <Button
        label="Finish Workout"
        busy={isFinishing}
        disabled={wasJustUncovered}
        onPress={() => (setsLeft > 0 ? setIsAsking(true) : void finish())}
      />
      {refusal && refusal.cause !== "input" && (
        <Button
          variant="plain"
          size="small"
          label="Save without points"
          onPress={endWithoutPoints}
        />
      )}
      <ConfirmDialog
        visible={isAsking}
        title={
          hasDoneSet
            ? `${formatCount(setsLeft, "set")} still to do`
            : "No set is done yet"
        }
        message={
          hasDoneSet
            ? "A finished workout cannot be opened again."
            : NO_POINTS_MESSAGES.no_sets_done
        }
        confirmLabel="Finish anyway"
        cancelLabel="Keep training"
        onConfirm={() => void finish()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
