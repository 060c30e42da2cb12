import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from "../../../api/notificationsApi";
import {
  Chip,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
} from "../../../components";
import { CATEGORY_LABELS } from "../../../constants/notificationCategories";
import { useUser } from "../../../hooks/useUser";
import { serverNowMs } from "../../../store/clockSlice";
import { useAppStore } from "../../../store/hooks";
import { joinFacts, leftToRight } from "../../../utils/format";
import { formatAge } from "../../../utils/formatDate";
import { openSubject } from "./subjects";

export function NotificationsScreen(): ReactNode {
  const user = useUser();
  const nowMs = serverNowMs(useAppStore().getState());
  const isFocused = useIsFocused();
  const inbox = useListNotificationsInfiniteQuery({ query: {} });
  const [markRead] = useMarkNotificationsReadMutation();
  const unread =
    inbox.data?.pages[0]?.notifications.filter((one) => one.unread) ?? [];

  // Opening the inbox reads it, but what was new stays marked for the length of the visit.
  const [firstNewId, setFirstNewId] = useState(Infinity);
  const oldestUnreadId = unread.at(-1)?.id ?? Infinity;
  if (oldestUnreadId < firstNewId) setFirstNewId(oldestUnreadId);

  const upToId = unread[0]?.id;
  useEffect(() => {
    if (isFocused && upToId !== undefined) void markRead({ body: { upToId } });
  }, [isFocused, markRead, upToId]);

  return (
    <Screen scroll={false} title="Notifications">
      <PagedList
        query={inbox}
        itemsOf={(page) => page.notifications}
        keyOf={({ id }) => String(id)}
        renderItem={({ id, category, title, body, subject, at }) => (
          <ListRow
            eyebrow={joinFacts(CATEGORY_LABELS[category], formatAge(at, nowMs))}
            title={leftToRight(title)}
            detail={body}
            value={id >= firstNewId ? <Chip selected label="New" /> : undefined}
            onPress={subject ? () => openSubject(subject, user) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="Nothing yet"
            message="Messages and news from the gym appear here. Choose which ones alert you in Settings."
          />
        }
      />
    </Screen>
  );
}
