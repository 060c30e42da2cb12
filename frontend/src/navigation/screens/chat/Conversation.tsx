import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useMarkThreadReadMutation } from "../../../api/chatApi";
import { EmptyState, PagedList, Screen } from "../../../components";
import { useIsInFront } from "../../../hooks/useIsInFront";
import { useSocketReady } from "../../../hooks/useSocketReady";
import { useUser } from "../../../hooks/useUser";
import { isWithdrawn } from "../../../utils/errorMessage";
import type { ScreenProps } from "../../params";
import { MessageBubble } from "./components/MessageBubble";
import { MessageComposer } from "./components/MessageComposer";
import { useTranscript } from "./useTranscript";

export function ChatScreen(): ReactNode {
  return <Conversation threadId={useUser().id} />;
}

export function ChatThreadScreen({
  route,
}: ScreenProps<"ChatThread">): ReactNode {
  return (
    <Conversation
      key={route.params.threadId}
      threadId={route.params.threadId}
    />
  );
}

function Conversation({ threadId }: { threadId: string }): ReactNode {
  const isStaff = useUser().role !== "member";
  const { history, messages, syncedSeq } = useTranscript(threadId);
  const [markRead] = useMarkThreadReadMutation();
  const [playingId, setPlayingId] = useState<string>();
  const isReady = useSocketReady();
  const isFocused = useIsFocused();
  const isWatched = useIsInFront() && isFocused;
  if (playingId && !isWatched) setPlayingId(undefined);

  const seenSeq = messages.find(
    ({ fromStaff, seq }) => fromStaff !== isStaff && seq <= syncedSeq,
  )?.seq;
  useEffect(() => {
    if (isWatched && isReady && seenSeq)
      void markRead({ params: { id: threadId }, body: { seq: seenSeq } });
  }, [isWatched, isReady, markRead, seenSeq, threadId]);

  if (isWithdrawn(history.error)) {
    return (
      <Screen eyebrow="Chat" title="Member">
        <EmptyState
          icon="chatbubbles-outline"
          title="This conversation is gone"
          message="The account was deleted, or is no longer a member's."
        />
      </Screen>
    );
  }

  const memberName = history.data?.pages[0]?.memberName;
  return (
    <Screen
      scroll={false}
      eyebrow={isReady ? "Chat" : "Connecting…"}
      title={isStaff ? (memberName ?? "Member") : "Gym team"}
      footer={<MessageComposer threadId={threadId} isWatched={isWatched} />}
    >
      <PagedList
        inverted
        query={{ ...history, data: history.data && { pages: [messages] } }}
        itemsOf={(page) => page}
        keyOf={(message) => message.id}
        renderItem={(message, index, all) => (
          <MessageBubble
            message={message}
            previous={all[index + 1]}
            isOurs={message.fromStaff === isStaff}
            isPlaying={playingId === message.id}
            onPlayingChange={(plays) =>
              setPlayingId(plays ? message.id : undefined)
            }
          />
        )}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message={
              isStaff
                ? "Write or record the first one. The whole team sees this conversation."
                : "Ask about your sheet, an exercise or anything else. The whole gym team reads this."
            }
          />
        }
      />
    </Screen>
  );
}
