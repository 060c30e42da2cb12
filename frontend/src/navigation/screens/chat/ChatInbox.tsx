import { messagePreview, type Thread } from "@gym-check/common";
import type { ReactNode } from "react";
import { useListThreadsInfiniteQuery } from "../../../api/chatApi";
import {
  Avatar,
  Chip,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
} from "../../../components";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { formatCount } from "../../../utils/format";
import { formatDateTime } from "../../../utils/formatDate";
import type { ScreenProps } from "../../params";

export function ChatInboxScreen({
  navigation,
}: ScreenProps<"ChatInbox">): ReactNode {
  const threads = useListThreadsInfiniteQuery({ query: {} });
  const unreadCount = threads.data?.pages[0]?.unreadCount;
  return (
    <Screen
      scroll={false}
      title="Chat inbox"
      subtitle={
        unreadCount ? formatCount(unreadCount, "unread message") : undefined
      }
    >
      <PagedList
        query={threads}
        itemsOf={(page) => page.threads}
        keyOf={(thread) => thread.id}
        renderItem={(thread) => (
          <ThreadRow
            thread={thread}
            onPress={() =>
              navigation.navigate("ChatThread", { threadId: thread.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No conversations yet"
            message="Members' messages arrive here. To write first, open a member from the list."
          />
        }
      />
    </Screen>
  );
}

function ThreadRow({
  thread,
  onPress,
}: {
  thread: Thread;
  onPress: () => void;
}): ReactNode {
  const timeZone = useTimeZone();
  const { memberName, lastMessage: last, unreadCount } = thread;
  const author = last?.fromStaff ? `${last.authorName}: ` : "";
  return (
    <ListRow
      leading={<Avatar name={memberName} />}
      eyebrow={last ? formatDateTime(last.at, timeZone) : undefined}
      title={memberName}
      detail={last ? author + messagePreview(last.text) : undefined}
      value={
        unreadCount > 0 ? (
          <Chip selected label={`${unreadCount} new`} />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
