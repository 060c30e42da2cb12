import {
  EMPTY_TRANSCRIPT,
  newestSeq,
  routes,
  withMessages,
  type Transcript,
} from "@gym-check/common";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useListMessagesInfiniteQuery } from "../../../api/chatApi";
import { sendRequest } from "../../../api/sendRequest";
import { useSocketFrame } from "../../../hooks/useSocketFrame";
import { useSocketReady } from "../../../hooks/useSocketReady";
import { useAppDispatch } from "../../../store/hooks";
import { isWithdrawn } from "../../../utils/errorMessage";

const CATCH_UP_RETRY_MS = 3000;

// Messages never change, so pages are fetched once and only what follows them is asked for again.
const FETCH_ONCE = {
  refetchOnMountOrArgChange: false,
  refetchOnFocus: false,
  refetchOnReconnect: false,
};

function useHistory(threadId: string) {
  return useListMessagesInfiniteQuery(
    { params: { id: threadId }, query: {} },
    FETCH_ONCE,
  );
}

/** A thread's pages, the messages that the socket brings, and those missed while it was down. */
export function useTranscript(
  threadId: string,
): Transcript & { history: ReturnType<typeof useHistory> } {
  const dispatch = useAppDispatch();
  const history = useHistory(threadId);
  const isReady = useSocketReady();
  const [later, setLater] = useState(EMPTY_TRANSCRIPT);
  const pages = history.data?.pages;
  const transcript = useMemo(() => {
    const paged = pages?.flatMap((page) => page.messages) ?? [];
    return withMessages(later, paged, newestSeq(paged));
  }, [later, pages]);

  useSocketFrame("message.new", ({ message }) => {
    if (message.threadId === threadId)
      setLater((known) => withMessages(known, [message]));
  });
  useSocketFrame("account.erased", ({ accountId }) => {
    if (accountId === threadId) void history.refetch();
  });
  useSocketFrame("ready", () => {
    if (history.isError && !pages) void history.refetch();
  });

  const catchUp = useEffectEvent(async (signal: AbortSignal): Promise<void> => {
    let after = transcript.syncedSeq;
    while (!signal.aborted) {
      const request = { params: { id: threadId }, query: { after } };
      const { data, error } = await dispatch(
        sendRequest(routes.listMessages, request, signal),
      );
      if (error) {
        if (isWithdrawn(error)) void history.refetch();
        // Without a socket there is no need to insist: its return starts this again.
        if (!isReady || (error.kind !== "network" && error.kind !== "server"))
          return;
        await new Promise((resolve) => setTimeout(resolve, CATCH_UP_RETRY_MS));
        continue;
      }
      const syncedSeq = Math.max(after, newestSeq(data.messages));
      setLater((known) => withMessages(known, data.messages, syncedSeq));
      if (data.next === null) return;
      after = syncedSeq;
    }
  });

  const isLoaded = pages !== undefined;
  useEffect(() => {
    const abort = new AbortController();
    if (isLoaded) void catchUp(abort.signal);
    return () => abort.abort();
  }, [isLoaded, isReady]);

  return { ...transcript, history };
}
