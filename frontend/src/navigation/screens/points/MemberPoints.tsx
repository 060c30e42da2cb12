import type { StaffEntry } from "@gym-check/common";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  useGetMemberPointsQuery,
  useListMemberEntriesInfiniteQuery,
} from "../../../api/pointsApi";
import {
  Button,
  EmptyState,
  Notice,
  PagedList,
  Screen,
  ScreenHeading,
} from "../../../components";
import { useUser } from "../../../hooks/useUser";
import { spacing } from "../../../theme";
import { formatClock, formatCount, joinFacts } from "../../../utils/format";
import type { ScreenProps } from "../../params";
import { EntryLine } from "./components/EntryLine";
import { LevelBar } from "./components/LevelBar";
import { PointsTotals } from "./components/PointsTotals";
import { VoidDialog } from "./components/VoidDialog";
import { nameEntry } from "./wording";

/** Bonuses are not voided by hand: they follow the entries that earned them. */
function canVoid({ reason, voided }: StaffEntry): boolean {
  return !voided && reason !== "week" && reason !== "challenge";
}

function workoutFacts({ workout }: StaffEntry): string | undefined {
  if (!workout) return undefined;
  return joinFacts(
    `${formatClock(workout.durationSec)} long`,
    formatCount(workout.doneSets, "set"),
    workout.checkedIn ? "checked in" : "no check-in that day",
  );
}

export function MemberPoints({
  route,
}: ScreenProps<"MemberPoints">): ReactNode {
  const { memberId, name } = route.params;
  const isAdmin = useUser().role === "admin";
  const params = { id: memberId };
  const points = useGetMemberPointsQuery({ params });
  const entries = useListMemberEntriesInfiniteQuery({ params, query: {} });
  const [voiding, setVoiding] = useState<StaffEntry>();
  const [result, setResult] = useState<string>();
  return (
    <Screen
      scroll={false}
      footer={
        result && (
          <Notice
            tone="success"
            message={result}
            action={{ label: "OK", onPress: () => setResult(undefined) }}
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
            <ScreenHeading eyebrow={name} title="Points" />
            <PointsTotals summary={points.data} />
            {points.data && <LevelBar total={points.data.total} />}
          </>
        }
        renderItem={(entry, index, all) => (
          <EntryLine
            entry={entry}
            previous={all[index - 1]}
            fact={workoutFacts(entry)}
            action={
              isAdmin && (
                <View style={styles.action}>
                  {canVoid(entry) && (
                    <Button
                      variant="dangerLink"
                      label="Void"
                      accessibilityLabel={`Void ${nameEntry(entry)}`}
                      onPress={() => setVoiding(entry)}
                    />
                  )}
                </View>
              )
            }
          />
        )}
        empty={
          <EmptyState
            icon="receipt-outline"
            title="No points yet"
            message="This member's check-ins and workouts will show here."
          />
        }
      />
      {voiding && (
        <VoidDialog
          entry={voiding}
          onClose={() => setVoiding(undefined)}
          onVoided={setResult}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Kept also where there is no button, so that the amounts line up.
  action: { minWidth: 68, marginRight: -spacing.lg },
});
