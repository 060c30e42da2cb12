import type { PointsSummary } from "@gym-check/common";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SectionLabel } from "../../../../components";
import { useToday } from "../../../../hooks/useToday";
import { joinFacts } from "../../../../utils/format";
import { formatDayOfMonth } from "../../../../utils/formatDate";
import { useWaitingWorkouts } from "../useWaitingWorkouts";
import { AwardLine } from "./AwardLine";

export function WaitingLines({
  summary,
}: {
  summary?: PointsSummary;
}): ReactNode {
  const today = useToday();
  // Latest first, like the statement beneath.
  const awards = useWaitingWorkouts(summary)
    .flatMap((workout) => workout.awards)
    .reverse();
  if (awards.length === 0) return null;
  return (
    <View>
      <SectionLabel label="Waiting to sync" detail="Saved on this phone" />
      {awards.map((award) => (
        <AwardLine
          waiting
          key={`${award.reason} ${award.sourceId}`}
          award={award}
          fact={joinFacts(
            award.reason === "workout" &&
              (award.day === today ? "today" : formatDayOfMonth(award.day)),
          )}
        />
      ))}
    </View>
  );
}
