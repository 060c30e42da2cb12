import type { ReactNode } from "react";
import { useListStaffChallengesInfiniteQuery } from "../../../api/challengesApi";
import {
  Button,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  ScreenHeading,
} from "../../../components";
import { useToday } from "../../../hooks/useToday";
import { formatCount, formatSigned, joinFacts } from "../../../utils/format";
import type { ScreenProps } from "../../params";
import { describeTerms, STATE_NAMES } from "./wording";

export function StaffChallenges({
  navigation,
}: ScreenProps<"StaffChallenges">): ReactNode {
  const today = useToday();
  const challenges = useListStaffChallengesInfiniteQuery({ query: {} });
  const edit = (challengeId?: string): void =>
    navigation.navigate("ChallengeEditor", { challengeId });
  return (
    <Screen
      scroll={false}
      dock={<Button label="New challenge" onPress={() => edit()} />}
    >
      <PagedList
        query={challenges}
        itemsOf={(page) => page.challenges}
        keyOf={({ id }) => id}
        header={<ScreenHeading title="Challenges" />}
        renderItem={(challenge) => (
          <ListRow
            eyebrow={joinFacts(
              STATE_NAMES[challenge.state],
              challenge.winners > 0 && formatCount(challenge.winners, "winner"),
            )}
            title={challenge.title}
            detail={describeTerms(challenge, today)}
            value={formatSigned(challenge.bonus)}
            onPress={() => edit(challenge.id)}
          />
        )}
        empty={
          <EmptyState
            icon="flag-outline"
            title="No challenges yet"
            message="Set a number of check-ins or workouts and a bonus. Every member takes part."
          />
        }
      />
    </Screen>
  );
}
