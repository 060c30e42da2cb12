import type { EventPeriod, GymEvent } from "@gym-check/common";
import { useState, type ReactNode } from "react";
import { useListEventsInfiniteQuery } from "../../../../api/eventsApi";
import {
  EmptyState,
  PagedList,
  SegmentedControl,
} from "../../../../components";

const PERIODS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
] as const;

interface Props {
  renderEvent: (event: GymEvent) => ReactNode;
  /** What to do when nothing is planned. */
  emptyHint: string;
}

export function EventList({ renderEvent, emptyHint }: Props): ReactNode {
  const [period, setPeriod] = useState<EventPeriod>("upcoming");
  const events = useListEventsInfiniteQuery({ query: { period } });
  return (
    <>
      <SegmentedControl
        label="Period"
        options={PERIODS}
        value={period}
        onChange={setPeriod}
      />
      <PagedList
        query={{ ...events, data: events.currentData }}
        itemsOf={(page) => page.events}
        keyOf={(event) => event.id}
        renderItem={renderEvent}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={period === "past" ? "No past events" : "Nothing planned"}
            message={
              period === "past"
                ? "An event moves here three hours after it starts."
                : emptyHint
            }
          />
        }
      />
    </>
  );
}
