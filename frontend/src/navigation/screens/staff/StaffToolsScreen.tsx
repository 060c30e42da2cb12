import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Screen, SettingsGroup, ValueRow } from "../../../components";
import { useUser } from "../../../hooks/useUser";

export function StaffToolsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const isAdmin = useUser().role === "admin";
  return (
    <Screen title="All tools">
      <SettingsGroup title="Points and events">
        <ValueRow label="Ranking" onPress={() => navigate("StaffRanking")} />
        <ValueRow
          label="Challenges"
          onPress={() => navigate("StaffChallenges")}
        />
        <ValueRow label="Events" onPress={() => navigate("StaffEvents")} />
      </SettingsGroup>
      <SettingsGroup title="Community">
        <ValueRow
          label="Send notification"
          onPress={() => navigate("SendNotification")}
        />
        <ValueRow label="Feed" onPress={() => navigate("StaffFeed")} />
        <ValueRow label="Reports" onPress={() => navigate("ReportsQueue")} />
      </SettingsGroup>
      {isAdmin && (
        <SettingsGroup title="Admin">
          <ValueRow
            label="Import members"
            onPress={() => navigate("ImportMembers")}
          />
          <ValueRow
            label="Invite codes"
            onPress={() => navigate("InviteCodes")}
          />
          <ValueRow label="Gym rules" onPress={() => navigate("GymRules")} />
          <ValueRow
            label="Keys"
            hint="For the reception screen and the management system"
            onPress={() => navigate("Keys")}
          />
        </SettingsGroup>
      )}
    </Screen>
  );
}
