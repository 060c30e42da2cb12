import { useEffect, type ReactNode } from "react";
import { Button, Stack, Text } from "../../../components";
import { WarningNotice } from "../../../components/rest/AlertStatus";
import { useTickingNow } from "../../../components/rest/useTickingNow";
import { alertSystem } from "../../../device/alerts/alertSystem";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { selectIsForbidden, testAlertId } from "../../../store/rest/alertPlan";
import { selectRest } from "../../../store/rest/restSlice";
import {
  selectRestStatus,
  TEST_ALERT_SEC,
  testClosed,
  testRequested,
} from "../../../store/rest/restStatusSlice";
import { spacing } from "../../../theme";

export function AlertTest(): ReactNode {
  const dispatch = useAppDispatch();
  const endsAtMs = useAppSelector(
    (state) => selectRestStatus(state).testEndsAtMs,
  );
  const isResting = useAppSelector(
    (state) => selectRest(state)?.isOver === false,
  );
  const isForbidden = useAppSelector(selectIsForbidden);
  useEffect(() => () => void dispatch(testClosed()), [dispatch]);

  function guidance(): ReactNode {
    if (isResting) return <Hint>You can test it once this rest is over.</Hint>;
    if (isForbidden) return <Hint>Turn on notifications first.</Hint>;
    if (endsAtMs !== null) return <TestProgress endsAtMs={endsAtMs} />;
    return (
      <Hint>
        {alertSystem.ringsWhenLocked
          ? `Tap, then lock your phone. It rings in ${TEST_ALERT_SEC} s.`
          : `It rings in ${TEST_ALERT_SEC} s.`}
      </Hint>
    );
  }

  return (
    <Stack gap={spacing.sm}>
      <Button
        variant="outline"
        icon="alarm-outline"
        label="Test my alert"
        disabled={isResting || isForbidden}
        onPress={() => dispatch(testRequested())}
      />
      {guidance()}
    </Stack>
  );
}

function TestProgress({ endsAtMs }: { endsAtMs: number }): ReactNode {
  const leftSec = Math.ceil((endsAtMs - useTickingNow(endsAtMs)) / 1000);
  const outcome = useAppSelector(
    (state) => selectRestStatus(state).outcomes[testAlertId(endsAtMs)],
  );
  if (leftSec <= 0) {
    return (
      <Hint>
        That was the time. If nothing rang, check the volume, the mute switch
        and Do Not Disturb, then test again.
      </Hint>
    );
  }
  if (outcome === "failed") return <WarningNotice warning="notScheduled" />;
  if (!outcome) return <Hint>Setting the alert…</Hint>;
  const lead = alertSystem.ringsWhenLocked ? "Lock your phone now. " : "";
  return <Hint>{`${lead}It rings in ${leftSec} s.`}</Hint>;
}

function Hint({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" align="center">
      {children}
    </Text>
  );
}
