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
import { RankingLine } from "./components/RankingLine";
import { staffPodium } from "./podium";

export function StaffRanking({
  navigation,
}: ScreenProps<"StaffRanking">): ReactNode {
  const [month, setMonth] = useState<string>();
  const ranking = useGetStaffRankingInfiniteQuery({ query: { month } });
  const page = ranking.currentData?.pages[0];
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
            {page && <MedalTiles {...staffPodium(page)} />}
            <SectionLabel
              label="Ranking"
              action={{
                label: "How points work",
                onPress: () => navigation.navigate("PointsRules"),
              }}
            />
          </>
        }
        renderItem={({ memberId, hidden, ...row }) => (
          <Tappable
            onPress={() =>
              navigation.navigate("MemberPoints", { memberId, name: row.name })
            }
          >
            <RankingLine
              {...row}
              note={hidden ? "Hidden from members" : undefined}
            />
          </Tappable>
        )}
        empty={<EmptyState message="No member has points in this month." />}
      />
    </Screen>
  );
}
