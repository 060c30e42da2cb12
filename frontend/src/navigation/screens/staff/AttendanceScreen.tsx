import type { ReactNode } from "react";
import { useListMemberCheckInsInfiniteQuery } from "../../../api/staffApi";
import { EmptyState, ListRow, PagedList, Screen } from "../../../components";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { formatNumber, joinFacts } from "../../../utils/format";
import {
  formatDate,
  formatTime,
  formatWeekday,
} from "../../../utils/formatDate";
import type { ScreenProps } from "../../params";
import { useMemberName } from "./useMemberName";

export function AttendanceScreen({
  route,
}: ScreenProps<"Attendance">): ReactNode {
  const { memberId } = route.params;
  const timeZone = useTimeZone();
  const query = useListMemberCheckInsInfiniteQuery({
    params: { id: memberId },
  });
  return (
    <Screen scroll={false} eyebrow={useMemberName(memberId)} title="Attendance">
      <PagedList
        query={query}
        itemsOf={(page) => page.checkIns}
        keyOf={(visit) => visit.day}
        renderItem={({ day, at, method, distanceM }) => (
          <ListRow
            title={formatDate(day)}
            detail={joinFacts(
              formatWeekday(day),
              method === "qr" ? "Scanned" : "Typed the code",
              distanceM !== null && `${formatNumber(distanceM)} m away`,
            )}
            value={formatTime(at, timeZone)}
          />
        )}
        empty={
          <EmptyState message="No check-ins yet. They appear here once the member scans the code at reception." />
        }
      />
    </Screen>
  );
}
