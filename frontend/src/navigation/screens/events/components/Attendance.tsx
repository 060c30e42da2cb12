import type { Attendee } from "@gym-check/common";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import {
  Avatar,
  EmptyState,
  ListRow,
  SectionLabel,
} from "../../../../components";
import { useTimeZone } from "../../../../hooks/useTimeZone";
import { joinFacts } from "../../../../utils/format";
import { formatTime } from "../../../../utils/formatDate";

export function Attendance({
  attendees,
}: {
  attendees: Attendee[];
}): ReactNode {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  return (
    <>
      <SectionLabel label="Attendance" detail={String(attendees.length)} />
      {attendees.length === 0 && (
        <EmptyState message="Members confirm in the app, from 30 minutes before to 3 hours after the start." />
      )}
      {attendees.map(({ memberId, name, at, distanceM }) => (
        <ListRow
          key={memberId}
          leading={<Avatar name={name} />}
          title={name}
          value={joinFacts(
            formatTime(at, timeZone),
            distanceM !== null && `${distanceM} m`,
          )}
          onPress={() => navigation.navigate("Member", { memberId })}
        />
      ))}
    </>
  );
}
