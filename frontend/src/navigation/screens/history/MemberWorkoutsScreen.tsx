import type { ReactNode } from "react";
import { useListMemberSessionsInfiniteQuery } from "../../../api/sessionsApi";
import { EmptyState, PagedList, Screen } from "../../../components";
import { useTimeZone } from "../../../hooks/useTimeZone";
import type { ScreenProps } from "../../params";
import { useMemberName } from "../staff/useMemberName";
import { SessionCard } from "./components/SessionCard";

export function MemberWorkoutsScreen({
  route,
}: ScreenProps<"MemberWorkouts">): ReactNode {
  const { memberId } = route.params;
  const timeZone = useTimeZone();
  const query = useListMemberSessionsInfiniteQuery({
    params: { id: memberId },
  });
  return (
    <Screen eyebrow={useMemberName(memberId)} title="Workouts" scroll={false}>
      <PagedList
        query={query}
        screenful={5}
        itemsOf={(page) => page.sessions}
        keyOf={(session) => session.id}
        gap={12}
        renderItem={(session) => (
          <SessionCard session={session} timeZone={timeZone} />
        )}
        empty={<EmptyState message="This member has no workouts yet." />}
      />
    </Screen>
  );
}
