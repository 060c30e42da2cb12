import { type ReactNode, useState } from "react";
import { useGetStaffRankingInfiniteQuery } from "../../../api/rankingApi";
import {
  EmptyState,
  PagedList,
  Screen,
  SectionLabel,
  Tappable,
} from "../../../components";
import type { ScreenProps } from "../../params";
import { MedalTiles } from "./components/MedalTiles";
import { MonthHeading } from "./components/MonthHeading";
import { describePlace, RankingLine } from "./components/RankingLine";

export function StaffRanking({
  navigation,
}: ScreenProps<"StaffRanking">): ReactNode {
  const [month, setMonth] = useState<string>();
  const ranking = useGetStaffRankingInfiniteQuery({ query: { month } });
  const page = ranking.currentData?.pages[0];
  const medals = page?.medals.map(({ rank, name, hidden }) => ({
    rank,
    name: hidden ? `${name} (hidden)` : name,
  }));
  return (
    <Screen scroll={false}>
      <PagedList
        query={{ ...ranking, data: ranking.currentData }}
        gap={6}
        itemsOf={({ rows }) => rows}
        keyOf={(row) => row.memberId}
        header={
          <>
            <MonthHeading chosen={month} page={page} onChoose={setMonth} />
            {page && medals && <MedalTiles page={page} medals={medals} />}
            <SectionLabel
              label="Ranking"
              action={{
                label: "How points work",
                onPress: () => navigation.navigate("PointsRules"),
              }}
            />
          </>
        }
        renderItem={({ memberId, hidden, ...row }) => {
          const note = hidden ? "Hidden from members" : undefined;
          return (
            <Tappable
              aria-label={describePlace({ ...row, note })}
              onPress={() => navigation.navigate("MemberPoints", { memberId })}
            >
              <RankingLine {...row} note={note} />
            </Tappable>
          );
        }}
        empty={<EmptyState message="No member has points in this month." />}
      />
    </Screen>
  );
}
