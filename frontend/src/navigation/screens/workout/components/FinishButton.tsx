import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Button, ConfirmDialog, Notice } from "../../../../components";
import { useRestSheetIsShown } from "../../../../components/rest/useRestSheetIsShown";
import { openSettingsAction } from "../../../../device/appSettings";
import { useDebounced } from "../../../../hooks/useDebounced";
import { useAppSelector, useAppStore } from "../../../../store/hooks";
import {
  abandonWorkout,
  type FinishRefusal,
  finishWorkout,
} from "../../../../store/session/actions";
import {
  selectLastEnded,
  selectOpenSession,
} from "../../../../store/session/selectors";

const DOUBLE_TAP_MS = 600;

export function FinishButton({ sessionId }: { sessionId: string }): ReactNode {
  const store = useAppStore();
  const navigation = useNavigation();
  const hasDoneSet = useAppSelector(
    (state) => selectOpenSession(state)?.sets.some((set) => set.done) ?? false,
  );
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
        onPress={() => (hasDoneSet ? void finish() : setIsAsking(true))}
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
        title="No set is done yet"
        message="A workout needs at least one set done to earn points."
        confirmLabel="Finish anyway"
        cancelLabel="Keep training"
        onConfirm={() => void finish()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
