import { type ReactNode, useState } from "react";
import { Button, ConfirmDialog } from "../../../../components";
import { useAppDispatch } from "../../../../store/hooks";
import { discardWorkout } from "../../../../store/session/actions";

export function DiscardButton(): ReactNode {
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        variant="dangerLink"
        label="Discard workout"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title="Discard this workout?"
        message="Its sets are erased, and it earns no points."
        confirmLabel="Discard"
        cancelLabel="Keep training"
        onConfirm={() => dispatch(discardWorkout())}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
