import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useListNotificationsInfiniteQuery } from "../../../api/notificationsApi";
import { RoundButton } from "../../../components";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";

export function NotificationBell(): ReactNode {
  const navigation = useNavigation();
  const { data, refetch } = useListNotificationsInfiniteQuery({ query: {} });
  // A block or a muted category changes the count with no push to say so.
  useRefetchOnFocus(refetch);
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
