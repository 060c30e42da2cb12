import { fullName, type MemberDetail } from "@gym-check/common";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useGetMemberQuery } from "../../../api/staffApi";
import {
  Metrics,
  QueryState,
  RoundButton,
  Screen,
  SettingsGroup,
  ValueRow,
} from "../../../components";
import { shownData } from "../../../components/QueryState";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { useToday } from "../../../hooks/useToday";
import { useUser } from "../../../hooks/useUser";
import { formatNumber, joinFacts } from "../../../utils/format";
import type { ScreenProps } from "../../params";
import { LatestAssessment } from "../assessments/LatestAssessment";
import { MemberSheets } from "../sheets/components/MemberSheets";
import { describeLastVisit, describeStatus, ROLE_LABELS } from "./wording";

export function MemberScreen({
  route,
  navigation,
}: ScreenProps<"Member">): ReactNode {
  const { memberId } = route.params;
  const isAdmin = useUser().role === "admin";
  const query = useGetMemberQuery({ params: { id: memberId } });
  useRefetchOnFocus(query.refetch);
  const member = shownData({ ...query, data: query.currentData });
  return (
    <Screen
      eyebrow={
        member && joinFacts(ROLE_LABELS[member.role], describeStatus(member))
      }
      title={member ? fullName(member) : "Member"}
      subtitle={member?.email}
      onRefresh={() => void query.refetch()}
      actions={
        member?.role === "member" &&
        member.activated && (
          <RoundButton
            icon="chatbubble-outline"
            label="Open chat"
            onPress={() =>
              navigation.navigate("ChatThread", { threadId: memberId })
            }
          />
        )
      }
    >
      <QueryState query={{ ...query, data: member }}>
        {(loaded) => (
          <>
            {loaded.role === "member" && <Training member={loaded} />}
            {isAdmin && (
              <SettingsGroup title="Admin">
                <ValueRow
                  label="Manage account"
                  hint="Name, role, invite code and access"
                  onPress={() => navigation.navigate("Account", { memberId })}
                />
              </SettingsGroup>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Training({ member }: { member: MemberDetail }): ReactNode {
  const { navigate } = useNavigation();
  const lastVisit = describeLastVisit(member, useToday(), useTimeZone());
  const memberId = member.id;
  return (
    <>
      <Metrics
        items={[
          { label: "Last check-in", value: lastVisit },
          { label: "Points", value: formatNumber(member.points) },
          { label: "Level", value: formatNumber(member.level) },
        ]}
      />
      <SettingsGroup title="Activity">
        <ValueRow
          label="Attendance"
          onPress={() => navigate("Attendance", { memberId })}
        />
        <ValueRow
          label="Workouts"
          onPress={() => navigate("MemberWorkouts", { memberId })}
        />
        <ValueRow
          label="Points statement"
          onPress={() =>
            navigate("MemberPoints", { memberId, name: fullName(member) })
          }
        />
      </SettingsGroup>
      <MemberSheets memberId={memberId} />
      <LatestAssessment member={member} />
    </>
  );
}
