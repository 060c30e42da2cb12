import { useState, type ReactElement } from "react";
import { Button, ErrorNotice, Notice, Screen } from "../../../components";
import { openSettingsAction } from "../../../device/appSettings";
import { useCameraAccess } from "../../../device/useCameraAccess";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { formatTime } from "../../../utils/formatDate";
import type { ScreenProps } from "../../params";
import { AwardsView } from "../points/AwardsView";
import { Scanner } from "./Scanner";
import { TypedCode } from "./TypedCode";
import { useCheckIn, type CheckInAttempt } from "./useCheckIn";

export function CheckInScreen({
  navigation,
}: ScreenProps<"CheckIn">): ReactElement {
  const { attempt, send, startOver } = useCheckIn();
  const access = useCameraAccess();
  const isOnline = useIsOnline();
  const timeZone = useTimeZone();
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [cameraFailed, setCameraFailed] = useState(false);
  const hasCamera = access !== "denied" && !cameraFailed;
  const isSending = attempt.status === "sending";
  const close = (): void => navigation.goBack();

  function chooseTyping(typing: boolean): void {
    startOver();
    setPrefersTyping(typing);
  }

  if (attempt.status === "done") {
    const { at, awards } = attempt.result;
    return (
      <Screen back={false} dock={<Button label="Done" onPress={close} />}>
        <AwardsView
          eyebrow={`Checked in at ${formatTime(at, timeZone)}`}
          headline="You're in."
          awards={awards}
        />
      </Screen>
    );
  }

  const problem = <Problem attempt={attempt} isOnline={isOnline} />;

  if (prefersTyping || !hasCamera) {
    return (
      <Screen
        title="Check in"
        subtitle="Type the code shown beneath the QR code at reception."
        back={close}
      >
        <TypedCode
          busy={isSending}
          disabled={!isOnline}
          onEdit={startOver}
          onSubmit={(code) => void send(code, "code")}
        >
          {problem}
        </TypedCode>
        {hasCamera ? (
          <Button
            label="Scan the QR code"
            variant="plain"
            icon="qr-code-outline"
            onPress={() => chooseTyping(false)}
          />
        ) : (
          <Notice
            icon="videocam-off-outline"
            message={
              cameraFailed
                ? "The camera did not start, so the QR code cannot be scanned."
                : "The camera is off for this app. Allow it to scan the QR code instead."
            }
            action={cameraFailed ? undefined : openSettingsAction}
          />
        )}
      </Screen>
    );
  }

  return (
    <Scanner
      showsCamera={access === "granted"}
      hint={
        isSending ? "Checking you in…" : "Point at the QR code at reception"
      }
      onScan={
        attempt.status === "idle" && isOnline
          ? (code) => void send(code, "qr")
          : undefined
      }
      onFailure={() => setCameraFailed(true)}
      onClose={close}
    >
      {problem}
      {attempt.status === "refused" && (
        <Button label="Scan again" onPress={startOver} />
      )}
      <Button
        label="Type code"
        variant={attempt.status === "refused" ? "plain" : "primary"}
        icon="keypad-outline"
        busy={isSending}
        onPress={() => chooseTyping(true)}
      />
    </Scanner>
  );
}

interface ProblemProps {
  attempt: CheckInAttempt;
  isOnline: boolean;
}

function Problem({ attempt, isOnline }: ProblemProps): ReactElement | null {
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message="Checking in needs a connection."
      />
    );
  }
  if (attempt.status !== "refused") return null;
  return (
    <ErrorNotice
      error={attempt.error}
      action={attempt.needsPermission ? openSettingsAction : undefined}
    />
  );
}
