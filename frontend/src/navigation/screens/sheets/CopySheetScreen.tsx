import {
  fullName,
  MAX_SHEET_COPIES,
  type ListedMember,
} from "@gym-check/common";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  useCopySheetMutation,
  useListMemberSheetsQuery,
  useListMembersInfiniteQuery,
} from "../../../api/staffApi";
import {
  Button,
  Chip,
  EmptyState,
  ErrorNotice,
  Icon,
  ListRow,
  Notice,
  PagedList,
  Row,
  Screen,
  SearchField,
  Tappable,
} from "../../../components";
import { useDebounced } from "../../../hooks/useDebounced";
import { formatCount, joinFacts } from "../../../utils/format";
import type { ScreenProps } from "../../params";

export function CopySheetScreen({
  route,
}: ScreenProps<"CopySheet">): ReactNode {
  const { memberId, sheetId } = route.params;
  const sheet = useListMemberSheetsQuery({
    params: { id: memberId },
  }).data?.sheets.find(({ id }) => id === sheetId);
  const [typed, setTyped] = useState("");
  const [withoutSheet, setWithoutSheet] = useState(false);
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const query = useListMembersInfiniteQuery({
    query: {
      search: useDebounced(typed.trim()),
      show: withoutSheet ? "noSheet" : "members",
    },
  });
  const [copy, { data: outcome, error, isLoading, reset }] =
    useCopySheetMutation();

  function choose(ids: string[]): void {
    reset();
    setMemberIds([...new Set(ids)].slice(0, MAX_SHEET_COPIES));
  }

  function chooseListed(): void {
    const listed = query.data?.pages.flatMap((page) => page.members) ?? [];
    const active = listed.filter((member) => member.status === "active");
    choose([...memberIds, ...active.map(({ id }) => id)]);
  }

  async function submit(): Promise<void> {
    const { data } = await copy({
      params: { id: sheetId },
      body: { memberIds },
    });
    if (data) setMemberIds([]);
  }

  return (
    <Screen
      scroll={false}
      eyebrow={sheet?.name}
      title="Copy sheet"
      footer={
        <>
          <ErrorNotice error={error} />
          {memberIds.length === MAX_SHEET_COPIES && (
            <Notice
              message={`${MAX_SHEET_COPIES} is the most at once. Copy to these, then choose more.`}
            />
          )}
          {outcome && (
            <Notice
              tone="success"
              message={joinFacts(
                `Copied to ${formatCount(outcome.copied, "member")}`,
                outcome.alreadyHadIt > 0 &&
                  `${outcome.alreadyHadIt} already had it`,
              )}
            />
          )}
        </>
      }
      dock={
        <Button
          label={
            memberIds.length > 0
              ? `Copy to ${formatCount(memberIds.length, "member")}`
              : "Choose members"
          }
          disabled={memberIds.length === 0}
          busy={isLoading}
          onPress={() => void submit()}
        />
      }
    >
      <PagedList
        query={query}
        itemsOf={(page) => page.members}
        keyOf={(member) => member.id}
        renderItem={(member) => {
          const others = memberIds.filter((id) => id !== member.id);
          const isChosen = others.length < memberIds.length;
          return (
            <MemberChoice
              member={member}
              isChosen={isChosen}
              onPress={() => choose(isChosen ? others : [...others, member.id])}
            />
          );
        }}
        header={
          <>
            <SearchField
              label="Find members"
              value={typed}
              onChangeText={setTyped}
            />
            <Row wrap spread>
              <Chip
                label="No sheet"
                selected={withoutSheet}
                onPress={() => setWithoutSheet(!withoutSheet)}
              />
              <Row wrap style={styles.choosers}>
                {memberIds.length > 0 && (
                  <Button
                    variant="plain"
                    size="small"
                    label="Clear"
                    onPress={() => choose([])}
                  />
                )}
                <Button
                  variant="plain"
                  size="small"
                  label="Select listed"
                  onPress={chooseListed}
                />
              </Row>
            </Row>
          </>
        }
        empty={
          <EmptyState message="Nobody matches. Change the search or the filter." />
        }
      />
    </Screen>
  );
}

interface ChoiceProps {
  member: ListedMember;
  isChosen: boolean;
  onPress: () => void;
}

function MemberChoice({ member, isChosen, onPress }: ChoiceProps): ReactNode {
  return (
    <Tappable role="checkbox" aria-checked={isChosen} onPress={onPress}>
      <ListRow
        title={fullName(member)}
        detail={joinFacts(
          member.email,
          member.status !== "active" && "Deactivated",
        )}
        trailing={
          <Icon
            name={isChosen ? "checkmark-circle" : "ellipse-outline"}
            size={26}
            tone={isChosen ? "ink" : "secondary"}
          />
        }
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choosers: { flexShrink: 1 },
});
