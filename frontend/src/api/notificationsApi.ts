import { baseApi } from "./baseApi";
import { mutation, pagedQuery } from "./endpoints";

const notificationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ...pagedQuery(build, "listNotifications", { tags: ["Notifications"] }),
    ...mutation(build, "markNotificationsRead", {
      invalidates: ["Notifications"],
    }),
    ...mutation(build, "sendAnnouncement"),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
  useSendAnnouncementMutation,
} = notificationsApi;
