import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useUnreadMessageCount } from "../../../../api/chatApi";
import {
  Icon,
  Row,
  Surface,
  Tappable,
  Text,
  useShareOfRow,
  type Action,
  type IconName,
} from "../../../../components";
import { radii, spacing } from "../../../../theme";

/** What staff open many times a day. */
export function Shortcuts(): ReactNode {
  const { navigate } = useNavigation();
  const unread = useUnreadMessageCount();
  return (
    <Row wrap style={styles.row}>
      <Tile
        icon="qr-code-outline"
        label="Check-in code"
        onPress={() => navigate("CheckInCode")}
      />
      <Tile
        icon={unread > 0 ? "chatbubble" : "chatbubble-outline"}
        label={unread > 0 ? `Chat · ${unread} new` : "Chat"}
        onPress={() => navigate("ChatInbox")}
      />
      <Tile
        icon="grid-outline"
        label="All tools"
        onPress={() => navigate("StaffTools")}
      />
    </Row>
  );
}

function Tile({
  icon,
  label,
  onPress,
}: Action & { icon: IconName }): ReactNode {
  const share = useShareOfRow();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.target, share]}
    >
      <Surface radius={radii.tile} style={styles.tile}>
        <Icon name={icon} size={24} />
        <Text variant="caption" tone="ink" align="center">
          {label}
        </Text>
      </Surface>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  target: { borderRadius: radii.tile },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
