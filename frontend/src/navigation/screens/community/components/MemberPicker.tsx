import type { TaggableMember } from "@gym-check/common";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useListTaggableMembersInfiniteQuery } from "../../../../api/communityApi";
import {
  Avatar,
  Chip,
  EmptyState,
  Icon,
  Notice,
  QueryState,
  Row,
  SearchField,
  SectionLabel,
  Stack,
  Tappable,
  Text,
} from "../../../../components";
import { useDebounced } from "../../../../hooks/useDebounced";
import { spacing, TAP_SIZE } from "../../../../theme";
import { MenuButton } from "./MenuButton";
import { MoreButton } from "./MoreButton";
import { SubjectMenu, useSubjectMenu } from "./SubjectMenu";

interface MemberPickerProps {
  label: string;
  limit: number;
  chosen: TaggableMember[];
  onChange: (chosen: TaggableMember[]) => void;
  error?: string;
}

export function MemberPicker({
  label,
  limit,
  chosen,
  onChange,
  error,
}: MemberPickerProps): ReactElement {
  const [typed, setTyped] = useState("");
  const search = useDebounced(typed.trim());
  const members = useListTaggableMembersInfiniteQuery(
    { query: { search } },
    { refetchOnMountOrArgChange: true },
  );
  const menu = useSubjectMenu();

  function drop({ id }: { id: string }): void {
    onChange(chosen.filter((member) => member.id !== id));
  }

  function renderMember(member: TaggableMember): ReactElement {
    const isChosen = chosen.some(({ id }) => id === member.id);
    return (
      <Row key={member.id}>
        <Tappable
          role="checkbox"
          aria-label={member.name}
          aria-checked={isChosen}
          disabled={!isChosen && chosen.length >= limit}
          onPress={() =>
            isChosen ? drop(member) : onChange([...chosen, member])
          }
          style={styles.member}
        >
          <Avatar name={member.name} size={36} />
          <Text variant="listTitle" style={styles.name}>
            {member.name}
          </Text>
          <Icon
            name={isChosen ? "checkmark-circle" : "ellipse-outline"}
            size={26}
            tone={isChosen ? "ink" : "tertiary"}
          />
        </Tappable>
        <MenuButton
          subject={{ kind: "member", ...member }}
          onMenu={menu.open}
        />
      </Row>
    );
  }

  return (
    <Stack>
      <SectionLabel label={label} detail={`${chosen.length} of ${limit}`} />
      {error !== undefined && <Notice tone="error" message={error} />}
      <SearchField
        label="Search members"
        value={typed}
        onChangeText={setTyped}
      />
      {chosen.length > 0 && (
        <Row wrap gap={spacing.sm}>
          {chosen.map((member) => (
            <Chip
              key={member.id}
              label={member.name}
              selected
              onPress={() => drop(member)}
            />
          ))}
        </Row>
      )}
      <QueryState query={members}>
        {({ pages }) => {
          const found = pages.flatMap((page) => page.members);
          return found.length > 0 ? (
            <Stack gap={spacing.sm}>{found.map(renderMember)}</Stack>
          ) : (
            <EmptyState message="No members found. Those who turned off tags and invitations are not listed." />
          );
        }}
      </QueryState>
      <MoreButton label="More members" query={members} />
      <SubjectMenu menu={menu} onBlocked={drop} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  member: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: TAP_SIZE,
  },
  name: { flex: 1 },
});
