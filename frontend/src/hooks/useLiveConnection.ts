import { routes } from "@gym-check/common";
import { useEffect } from "react";
import { baseApi } from "../api/baseApi";
import { sendRequest } from "../api/sendRequest";
import { connectSocket, wakeSocket } from "../api/socket";
import { TAGS, type Tag } from "../api/tags";
import { selectToken } from "../store/authSlice";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { useIsInFront } from "./useIsInFront";
import { useIsOnline } from "./useIsOnline";
import { useSocketFrame } from "./useSocketFrame";

/** Keeps the signed-in account's socket open, and refreshes what its frames make stale. */
export function useLiveConnection(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isOnline = useIsOnline();
  const isInFront = useIsInFront();

  useEffect(() => {
    if (!token) return undefined;
    // The next request's 401 signs the app out. Deleting the account also closes the
    // socket, and its reply must arrive first, because that is what wipes the phone.
    return connectSocket(token, async () => {
      await Promise.all(dispatch(baseApi.util.getRunningMutationsThunk()));
      await dispatch(sendRequest(routes.getMe, undefined));
    });
  }, [dispatch, token]);

  useEffect(() => {
    if (isOnline && isInFront) wakeSocket();
  }, [isOnline, isInFront]);

  const refresh = (...tags: Tag[]): void =>
    void dispatch(baseApi.util.invalidateTags(tags));
  useSocketFrame("ready", () => refresh("Threads", "Notifications"));
  useSocketFrame("message.new", () => refresh("Threads", "Notifications"));
  useSocketFrame("thread.read", () => refresh("Threads", "Notifications"));
  // The admin who is deleting it keeps their screen until the reply comes.
  useSocketFrame("account.erased", () => {
    void Promise.all(dispatch(baseApi.util.getRunningMutationsThunk())).then(
      () => refresh(...TAGS),
    );
  });
}
