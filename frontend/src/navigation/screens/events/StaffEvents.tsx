import type { ReactNode } from "react";
import { Button, ListRow, Screen } from "../../../components";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { formatCount, joinFacts } from "../../../utils/format";
import { formatDateTime } from "../../../utils/formatDate";
import type { ScreenProps } from "../../params";
import { EventList } from "./components/EventList";

export function StaffEventsScreen({
  navigation,
}: ScreenProps<"StaffEvents">): ReactNode {
  const timeZone = useTimeZone();
  return (
    <Screen
      scroll={false}
      title="Events"
      dock={
        <Button
          icon="add"
          label="New event"
          onPress={() => navigation.navigate("EventEditor")}
        />
      }
    >
      <EventList
        emptyHint="Create an event, and members are told about it."
        renderEvent={({ id, title, at, points, attendeeCount }) => (
          <ListRow
            eyebrow={formatDateTime(at, timeZone)}
            title={title}
            detail={joinFacts(
              formatCount(points, "point"),
              attendeeCount > 0 && `${attendeeCount} attended`,
            )}
            onPress={() => navigation.navigate("EventEditor", { eventId: id })}
          />
        )}
      />
    </Screen>
  );
}
