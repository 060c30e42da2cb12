import type { Area } from "../../area";
import { EventEditorScreen } from "./EventEditor";
import { EventsScreen } from "./Events";
import { StaffEventsScreen } from "./StaffEvents";

declare module "../../params" {
  interface StackParams {
    Events: undefined;
    StaffEvents: undefined;
    /** Without an id, a new event. */
    EventEditor: { eventId?: string } | undefined;
  }
}

export const eventsArea: Area = {
  screens: {
    Events: {
      component: EventsScreen,
      title: "Events",
      path: "events",
      audience: "member",
    },
    StaffEvents: {
      component: StaffEventsScreen,
      title: "Events",
      path: "staff/events",
      audience: "staff",
    },
    EventEditor: {
      component: EventEditorScreen,
      title: "Event",
      path: "staff/events/edit",
      audience: "staff",
    },
  },
};
