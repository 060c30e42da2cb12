import { type ReactNode, useState } from "react";
import { useListChallengesQuery } from "../../../api/challengesApi";
import { useGetRankingInfiniteQuery } from "../../../api/rankingApi";
import {
  EmptyState,
  PagedList,
  Screen,
  SectionLabel,
} from "../../../components";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { useUser } from "../../../hooks/useUser";
import { joinFacts } from "../../../utils/format";
import { ChallengeCard } from "../challenges/components/ChallengeCard";
import { runningFirst } from "../challenges/order";
import { MedalTiles } from "./components/MedalTiles";
import { MonthHeading } from "./components/MonthHeading";
import { RankingLine } from "./components/RankingLine";
import { describeGap, pageWithOwnPlace } from "./ownPlace";
import { memberPodium } from "./podium";

export function RankingTab(): ReactNode {
  const isHidden = useUser().displayMode === "hidden";
  const [month, setMonth] = useState<string>();
  const ranking = useGetRankingInfiniteQuery({ query: { month } });
  const challengesQuery = useListChallengesQuery();
  useRefetchOnFocus(ranking.refetch);
  useRefetchOnFocus(challengesQuery.refetch);

  // `data` would go on showing the month before while another loads.
  const pages = ranking.currentData?.pages ?? [];
  const [page] = pages;
  const own = pageWithOwnPlace(pages);
  const challenges = month
    ? []
    : runningFirst(challengesQuery.data?.challenges ?? []);
  return (
    <Screen
      scroll={false}
      back={false}
      footer={
        own && (
          <RankingLine
            look="pinned"
            name="You"
            position={own.me?.position}
            points={own.me?.points ?? 0}
            note={joinFacts(
              describeGap(own),
              isHidden && own.me && "hidden from others",
            )}
          />
        )
      }
    >
      <PagedList
        query={{ ...ranking, data: ranking.currentData }}
        gap={6}
        itemsOf={(source) => source.rows.map((row) => ({ row, source }))}
        keyOf={({ row, source }) => `${pages.indexOf(source)} ${row.position}`}
        onRefresh={() => void challengesQuery.refetch()}
        header={
          <>
            <MonthHeading chosen={month} page={page} onChoose={setMonth} />
            {page && <MedalTiles {...memberPodium(page)} />}
            {challenges.length > 0 && <SectionLabel label="Challenges" />}
            {challenges.map((challenge) => (
              <ChallengeCard key={challenge.id} challenge={challenge} />
            ))}
            <SectionLabel label="Ranking" />
          </>
        }
        renderItem={({ row, source }) => (
          <RankingLine
            {...row}
            look={row.position === source.me?.position ? "own" : undefined}
          />
        )}
        empty={
          <EmptyState
            message={
              page?.state === "open" && !page.me
                ? "Nobody is listed yet. Check in or finish a workout to get on the board."
                : "Nobody is listed for this month."
            }
          />
        }
      />
    </Screen>
  );
}
