import { baseApi } from "./baseApi";
import { mutation, pagedQuery } from "./endpoints";

const chatApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ...pagedQuery(build, "listThreads", { tags: ["Threads"] }),
    ...pagedQuery(build, "listMessages"),
    ...mutation(build, "markThreadRead", {
      invalidates: ["Threads", "Notifications"],
    }),
  }),
});

export const {
  useListMessagesInfiniteQuery,
  useListThreadsInfiniteQuery,
  useMarkThreadReadMutation,
} = chatApi;

export function useUnreadMessageCount(): number {
  return (
    useListThreadsInfiniteQuery({ query: {} }).data?.pages[0]?.unreadCount ?? 0
  );
}
