import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useListNotificationsInfiniteQuery } from "../../../api/notificationsApi";
import { RoundButton } from "../../../components";

export function NotificationBell(): ReactNode {
  const navigation = useNavigation();
  const { data } = useListNotificationsInfiniteQuery({ query: {} });
  const unreadCount = data?.pages[0]?.unreadCount ?? 0;
  return (
    <RoundButton
      icon="notifications-outline"
      label={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : "Notifications"
      }
      dot={unreadCount > 0}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
