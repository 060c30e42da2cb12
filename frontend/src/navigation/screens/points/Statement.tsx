import type { ReactNode } from "react";
import {
  useGetPointsQuery,
  useListEntriesInfiniteQuery,
} from "../../../api/pointsApi";
import {
  EmptyState,
  ListRow,
  PagedList,
  RoundButton,
  Screen,
  ScreenHeading,
} from "../../../components";
import type { ScreenProps } from "../../params";
import { EntryLine } from "./components/EntryLine";
import { PointsTotals } from "./components/PointsTotals";
import { WaitingLines } from "./components/WaitingLines";

export function Statement({ navigation }: ScreenProps<"Points">): ReactNode {
  const points = useGetPointsQuery();
  const entries = useListEntriesInfiniteQuery({ query: {} });
  const level = points.data?.level ?? 1;
  return (
    <Screen
      scroll={false}
      actions={
        level > 1 && (
          <RoundButton
            icon="create-outline"
            label={`Post about level ${level}`}
            onPress={() =>
              navigation.navigate("NewPost", {
                text: `Reached level ${level}.`,
              })
            }
          />
        )
      }
    >
      <PagedList
        query={entries}
        gap={0}
        itemsOf={(page) => page.entries}
        keyOf={(entry) => entry.id}
        onRefresh={() => void points.refetch()}
        header={
          <>
            <ScreenHeading title="Points" />
            <PointsTotals summary={points.data} />
            <ListRow
              title="How points work"
              onPress={() => navigation.navigate("PointsRules")}
            />
            <WaitingLines summary={points.data} />
          </>
        }
        renderItem={(entry, index, all) => (
          <EntryLine entry={entry} previous={all[index - 1]} />
        )}
        empty={
          <EmptyState
            icon="receipt-outline"
            title="No points yet"
            message="Check in at reception or finish a workout, and it shows here."
          />
        }
      />
    </Screen>
  );
}
