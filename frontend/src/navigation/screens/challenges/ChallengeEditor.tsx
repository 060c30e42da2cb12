import type { ReactNode } from "react";
import { useListStaffChallengesInfiniteQuery } from "../../../api/challengesApi";
import { EmptyState, QueryState, Screen } from "../../../components";
import type { ScreenProps } from "../../params";
import { ChallengeForm } from "./components/ChallengeForm";

export function ChallengeEditor({
  route,
  navigation,
}: ScreenProps<"ChallengeEditor">): ReactNode {
  const id = route.params?.challengeId;
  const list = useListStaffChallengesInfiniteQuery(
    { query: {} },
    { skip: !id },
  );
  const challenge = list.data?.pages
    .flatMap((page) => page.challenges)
    .find((candidate) => candidate.id === id);
  const showList = (): void => navigation.popTo("StaffChallenges");

  if (!id || challenge) {
    return <ChallengeForm challenge={challenge} onDone={showList} />;
  }
  return (
    <Screen title="Challenge">
      <QueryState query={list}>
        {() => (
          <EmptyState
            message="This challenge is not among the latest. Open it from the list."
            action={{ label: "Show challenges", onPress: showList }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
