import {
  displayName,
  fullName,
  notificationCategory,
  type NotificationCategory,
} from "@gym-check/common";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  Avatar,
  ConfirmDialog,
  DangerRow,
  ErrorNotice,
  Screen,
  SettingsGroup,
  Stack,
  SwitchRow,
  Text,
  ValueRow,
} from "../../../components";
import { CATEGORY_LABELS } from "../../../constants/notificationCategories";
import { signOut } from "../../../store/authThunks";
import { useAppDispatch } from "../../../store/hooks";
import { spacing } from "../../../theme";
import { ConsentSwitch, TagsSwitch } from "./PrivacySwitches";
import { usePreferences, type Preferences } from "./usePreferences";

const STAFF_CATEGORIES: NotificationCategory[] = ["chat"];

export function SettingsScreen(): ReactElement {
  const preferences = usePreferences();
  const { shown: user, change, error } = preferences;
  const isMember = user.role === "member";
  const categories = isMember ? notificationCategory.options : STAFF_CATEGORIES;
  return (
    <Screen footer={error ? <ErrorNotice error={error} /> : undefined}>
      <Stack gap={spacing.xs} style={styles.profile}>
        <Avatar name={user.firstName} size={88} />
        <Text variant="pageTitle" align="center" heading style={styles.name}>
          {fullName(user)}
        </Text>
        <Text tone="secondary" align="center">
          {user.email}
        </Text>
      </Stack>
      {isMember && <MemberGroups {...preferences} />}
      <SettingsGroup
        title="Notifications"
        footer={
          isMember
            ? "Chat messages stay in the app either way, and none of these mutes the rest alert."
            : undefined
        }
      >
        {categories.map((category) => (
          <SwitchRow
            key={category}
            label={CATEGORY_LABELS[category]}
            value={user.notifPrefs[category]}
            onChange={(isOn) => change({ notifPrefs: { [category]: isOn } })}
          />
        ))}
      </SettingsGroup>
      <AccountGroup />
    </Screen>
  );
}

function MemberGroups(preferences: Preferences): ReactElement {
  const { navigate } = useNavigation();
  const user = preferences.shown;
  return (
    <>
      <SettingsGroup title="Training">
        <ValueRow label="History" onPress={() => navigate("History")} />
        <ValueRow label="Medals" onPress={() => navigate("Medals")} />
        <ValueRow
          label="Assessments"
          onPress={() => navigate("MyAssessments")}
        />
        <ValueRow label="Events" onPress={() => navigate("Events")} />
        <ValueRow label="Rest timer" onPress={() => navigate("RestSettings")} />
      </SettingsGroup>
      <SettingsGroup title="Privacy">
        <ValueRow
          label="How you appear"
          value={user.displayMode === "hidden" ? "Hidden" : displayName(user)}
          onPress={() => navigate("DisplayName")}
        />
        <TagsSwitch {...preferences} />
        <ConsentSwitch {...preferences} />
        <ValueRow
          label="Blocked members"
          onPress={() => navigate("BlockedMembers")}
        />
      </SettingsGroup>
    </>
  );
}

function AccountGroup(): ReactElement {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <SettingsGroup title="Account">
        <ValueRow
          label="Change password"
          onPress={() => navigate("ChangePassword")}
        />
        <ValueRow label="Sign out" onPress={() => setIsAsking(true)} />
        <DangerRow
          label="Delete account"
          onPress={() => navigate("DeleteAccount")}
        />
      </SettingsGroup>
      <ConfirmDialog
        visible={isAsking}
        title="Sign out?"
        message="Anything not yet sent waits on this phone until you sign in again."
        confirmLabel="Sign out now"
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: "center", marginTop: -spacing.section },
  name: { marginTop: spacing.sm },
});
