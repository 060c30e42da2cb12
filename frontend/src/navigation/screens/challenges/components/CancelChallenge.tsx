import type { StaffChallenge } from "@gym-check/common";
import { type ReactNode, useState } from "react";
import { useCancelChallengeMutation } from "../../../../api/challengesApi";
import { Button, ConfirmDialog } from "../../../../components";
import { formatCount } from "../../../../utils/format";

interface Props {
  challenge: StaffChallenge;
  onCancelled: () => void;
}

export function CancelChallenge({ challenge, onCancelled }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  const [cancel, { isLoading, error }] = useCancelChallengeMutation();
  const { id, title, winners } = challenge;

  async function confirm(): Promise<void> {
    const { data } = await cancel({ params: { id } });
    if (data) onCancelled();
  }

  return (
    <>
      <Button
        variant="dangerLink"
        label="Cancel challenge"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title={`Cancel “${title}”?`}
        message={
          winners > 0
            ? `${formatCount(winners, "member")} will lose the bonus. This cannot be undone.`
            : "Members will no longer see it. This cannot be undone."
        }
        confirmLabel="Cancel it for everyone"
        cancelLabel="Keep challenge"
        busy={isLoading}
        error={error}
        onConfirm={() => void confirm()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
