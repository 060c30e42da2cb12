import {
  EVENT_OPENS_BEFORE_MS,
  eventPhase,
  toInstant,
  type Entry,
  type GymEvent,
} from "@gym-check/common";
import { useState, type ReactNode } from "react";
import { useAttendEventMutation } from "../../../../api/eventsApi";
import { gymApi } from "../../../../api/gymApi";
import {
  Button,
  Card,
  ErrorNotice,
  Icon,
  Row,
  Stack,
  Text,
} from "../../../../components";
import { openSettingsAction } from "../../../../device/appSettings";
import { measureDistance } from "../../../../device/location";
import { useTimeZone } from "../../../../hooks/useTimeZone";
import { spacing } from "../../../../theme";
import { formatCount, joinFacts } from "../../../../utils/format";
import { formatDateTime, formatTime } from "../../../../utils/formatDate";

interface Props {
  event: GymEvent;
  nowMs: number;
  onAttended: (awards: Entry[]) => void;
}

export function EventCard({ event, nowMs, onAttended }: Props): ReactNode {
  const timeZone = useTimeZone();
  const startsAtMs = Date.parse(event.at);
  const phase = eventPhase(startsAtMs, nowMs);
  const opensAt = formatTime(
    toInstant(startsAtMs - EVENT_OPENS_BEFORE_MS),
    timeZone,
  );
  const facts = joinFacts(
    event.points > 0 && `+${formatCount(event.points, "point")}`,
    phase === "upcoming" && `Confirm you are here from ${opensAt}`,
  );
  return (
    <Card padded>
      <Stack>
        <Stack gap={spacing.xs}>
          <Text variant="label">{formatDateTime(event.at, timeZone)}</Text>
          <Text variant="cardTitle" heading>
            {event.title}
          </Text>
          {facts ? (
            <Text variant="small" tone="secondary">
              {facts}
            </Text>
          ) : null}
        </Stack>
        {event.attended && (
          <Row>
            <Icon name="checkmark-circle" tone="live" />
            <Text variant="listTitle">Attendance confirmed</Text>
          </Row>
        )}
        {!event.attended && phase !== "over" && (
          <AttendButton
            event={event}
            isOpen={phase === "open"}
            onAttended={onAttended}
          />
        )}
      </Stack>
    </Card>
  );
}

function AttendButton({
  event,
  isOpen,
  onAttended,
}: Omit<Props, "nowMs"> & { isOpen: boolean }): ReactNode {
  const [attend] = useAttendEventMutation();
  const [readGym] = gymApi.endpoints.getGym.useLazyQuery();
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{
    error: unknown;
    isDenied?: boolean;
  }>();

  async function confirm(): Promise<void> {
    setBusy(true);
    setFailure(undefined);
    try {
      // Read afresh, so that location is never asked for under a rule since switched off.
      const place = await measureDistance(await readGym(undefined).unwrap());
      if (place.problem) {
        setFailure({ error: place, isDenied: place.problem === "denied" });
      } else {
        const request = {
          params: { id: event.id },
          body: { distanceM: place.distanceM },
        };
        onAttended((await attend(request).unwrap()).awards);
      }
    } catch (error) {
      setFailure({ error });
    }
    setBusy(false);
  }

  return (
    <>
      <ErrorNotice
        error={failure?.error}
        action={failure?.isDenied ? openSettingsAction : undefined}
      />
      <Button
        label="I'm here"
        accessibilityLabel={`I'm here: ${event.title}`}
        variant={isOpen ? "primary" : "outline"}
        size={isOpen ? "regular" : "small"}
        disabled={!isOpen}
        busy={isBusy}
        onPress={() => void confirm()}
      />
    </>
  );
}
