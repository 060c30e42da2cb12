import { fullName, type ListedMember } from "@gym-check/common";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useGetGymQuery } from "../../../api/gymApi";
import { useListMembersInfiniteQuery } from "../../../api/staffApi";
import {
  Avatar,
  Button,
  Chip,
  EmptyState,
  ListRow,
  PagedList,
  RoundButton,
  Row,
  Screen,
  SearchField,
} from "../../../components";
import { useDebounced } from "../../../hooks/useDebounced";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { useToday } from "../../../hooks/useToday";
import { useUser } from "../../../hooks/useUser";
import { joinFacts } from "../../../utils/format";
import { NotificationBell } from "../notifications/NotificationBell";
import { Shortcuts } from "./components/Shortcuts";
import { describeLastVisit, describeStatus, ROLE_LABELS } from "./wording";

const NOBODY_TO_SHOW = {
  members:
    "No members yet. An admin adds them one by one, or imports a list under All tools.",
  noSheet: "Every active member has a sheet.",
  staff: "No staff accounts to show.",
};

type Shown = keyof typeof NOBODY_TO_SHOW;

export function StaffHomeScreen(): ReactNode {
  const { navigate } = useNavigation();
  const isAdmin = useUser().role === "admin";
  const { data: gym } = useGetGymQuery();
  const [typed, setTyped] = useState("");
  const [show, setShow] = useState<Shown>("members");
  const [byAbsence, setByAbsence] = useState(false);
  const search = useDebounced(typed.trim());
  const query = useListMembersInfiniteQuery({
    query: { search, show, sort: byAbsence ? "absence" : "name" },
  });
  useRefetchOnFocus(query.refetch);

  const filter = (label: string, value: Shown): ReactNode => (
    <Chip
      label={label}
      selected={show === value}
      onPress={() => setShow(show === value ? "members" : value)}
    />
  );

  return (
    <Screen
      scroll={false}
      eyebrow={gym?.name}
      title="Members"
      actions={
        <>
          <NotificationBell />
          <RoundButton
            icon="person-outline"
            label="Profile and settings"
            onPress={() => navigate("Settings")}
          />
        </>
      }
      dock={
        isAdmin && (
          <Button label="Add member" onPress={() => navigate("NewAccount")} />
        )
      }
    >
      <PagedList
        query={query}
        itemsOf={(page) => page.members}
        keyOf={(member) => member.id}
        renderItem={(member) => <MemberRow member={member} />}
        header={
          <>
            <Shortcuts />
            <SearchField
              label="Search members"
              value={typed}
              onChangeText={setTyped}
            />
            <Row wrap style={styles.filters}>
              <Chip
                label="Longest absence"
                selected={byAbsence}
                onPress={() => setByAbsence(!byAbsence)}
              />
              {filter("No sheet", "noSheet")}
              {filter("Staff", "staff")}
            </Row>
          </>
        }
        empty={
          <EmptyState
            message={
              search
                ? "Nobody matches. Try part of the name or the e-mail."
                : NOBODY_TO_SHOW[show]
            }
          />
        }
      />
    </Screen>
  );
}

function MemberRow({ member }: { member: ListedMember }): ReactNode {
  const { navigate } = useNavigation();
  const lastVisit = describeLastVisit(member, useToday(), useTimeZone());
  const name = fullName(member);
  const trains = member.role === "member";
  const detail = joinFacts(
    describeStatus(member),
    trains ? !member.hasSheet && "No sheet" : ROLE_LABELS[member.role],
  );
  return (
    <ListRow
      title={name}
      detail={detail}
      value={trains ? lastVisit : undefined}
      leading={<Avatar name={name} />}
      onPress={() => navigate("Member", { memberId: member.id })}
    />
  );
}

const styles = StyleSheet.create({
  filters: { rowGap: 0 },
});
