import {
  eventContent,
  MAX_EVENT_POINTS,
  type Attendee,
  type GymEvent,
} from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import {
  useCancelEventMutation,
  useCreateEventMutation,
  useGetEventQuery,
  useUpdateEventMutation,
} from "../../../api/eventsApi";
import {
  Button,
  ConfirmDialog,
  DateTimeField,
  DiscardGuard,
  ErrorNotice,
  FormField,
  Notice,
  QueryState,
  Screen,
} from "../../../components";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { formatCount, joinFacts } from "../../../utils/format";
import { formatDateTime } from "../../../utils/formatDate";
import type { ScreenProps } from "../../params";
import { Attendance } from "./components/Attendance";

export function EventEditorScreen({
  route,
}: ScreenProps<"EventEditor">): ReactNode {
  const eventId = route.params?.eventId;
  return eventId ? <SavedEvent eventId={eventId} /> : <EventForm />;
}

function SavedEvent({ eventId }: { eventId: string }): ReactNode {
  const event = useGetEventQuery({ params: { id: eventId } });
  if (event.data) return <EventForm event={event.data} />;
  return (
    <Screen title="Edit event">
      <QueryState query={event}>{() => null}</QueryState>
    </Screen>
  );
}

function EventForm({
  event,
}: {
  event?: GymEvent & { attendees: Attendee[] };
}): ReactNode {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const [create, creation] = useCreateEventMutation();
  const [update, change] = useUpdateEventMutation();
  const [cancel, cancellation] = useCancelEventMutation();
  const [asksToCancel, setAsksToCancel] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(eventContent),
    values: {
      title: event?.title ?? "",
      at: event?.at ?? "",
      points: event?.points ?? 0,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const submit = handleSubmit((body) =>
    event ? update({ params: { id: event.id }, body }) : create({ body }),
  );

  const isDone =
    creation.isSuccess || change.isSuccess || cancellation.isSuccess;
  useEffect(() => {
    if (isDone) navigation.navigate("StaffEvents", undefined, { pop: true });
  }, [isDone, navigation]);

  return (
    <Screen
      title={event ? "Edit event" : "New event"}
      footer={<ErrorNotice error={creation.error ?? change.error} />}
      dock={
        <Button
          label={event ? "Save event" : "Create event"}
          busy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <FormField control={control} name="title" label="Title" />
      {event?.attendeeCount ? (
        <Notice
          icon="lock-closed-outline"
          message={`${joinFacts(formatDateTime(event.at, timeZone), formatCount(event.points, "point"))}. Members have attended, so only the title can change.`}
        />
      ) : (
        <>
          <Controller
            control={control}
            name="at"
            render={({ field, fieldState }) => (
              <DateTimeField
                label="Starts"
                timeZone={timeZone}
                value={field.value}
                error={fieldState.error && "Choose a date and a time"}
                onChange={field.onChange}
              />
            )}
          />
          <FormField
            numeric
            control={control}
            name="points"
            label="Points"
            inputMode="numeric"
            hint={`For attending, from 0 to ${MAX_EVENT_POINTS}.`}
          />
        </>
      )}
      {event && <Attendance attendees={event.attendees} />}
      {event?.attendeeCount === 0 && (
        <>
          <Button
            variant="dangerLink"
            label="Cancel event"
            onPress={() => setAsksToCancel(true)}
          />
          <ConfirmDialog
            destructive
            visible={asksToCancel && !isDone}
            title="Cancel this event?"
            message="It leaves the list, and members are told."
            confirmLabel="Cancel it"
            cancelLabel="Keep it"
            busy={cancellation.isLoading}
            error={cancellation.error}
            onConfirm={() => void cancel({ params: { id: event.id } })}
            onCancel={() => setAsksToCancel(false)}
          />
        </>
      )}
      <DiscardGuard when={formState.isDirty && !isDone} />
    </Screen>
  );
}
