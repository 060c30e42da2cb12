import type { Entry } from "@gym-check/common";
import { useEffect, useReducer, useState, type ReactNode } from "react";
import { Button, Screen } from "../../../components";
import { serverNowMs } from "../../../store/clockSlice";
import { useAppStore } from "../../../store/hooks";
import { AwardsView } from "../points/AwardsView";
import { EventCard } from "./components/EventCard";
import { EventList } from "./components/EventList";

/** How soon "I'm here" wakes up for someone who is waiting for it. */
const REDRAW_EVERY_MS = 5000;

export function EventsScreen(): ReactNode {
  const [reward, setReward] = useState<{ title: string; awards: Entry[] }>();
  const nowMs = serverNowMs(useAppStore().getState());
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, REDRAW_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  if (reward?.awards.length) {
    return (
      <Screen
        back={false}
        dock={<Button label="Done" onPress={() => setReward(undefined)} />}
      >
        <AwardsView
          eyebrow={reward.title}
          headline="Glad you came."
          awards={reward.awards}
        />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} title="Events">
      <EventList
        emptyHint="You will be notified when the gym plans an event."
        renderEvent={(event) => (
          <EventCard
            event={event}
            nowMs={nowMs}
            onAttended={(awards) => setReward({ title: event.title, awards })}
          />
        )}
      />
    </Screen>
  );
}
