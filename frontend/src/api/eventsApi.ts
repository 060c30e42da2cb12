import { baseApi } from "./baseApi";
import { mutation, pagedQuery, query } from "./endpoints";

const eventsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ...pagedQuery(build, "listEvents", { tags: ["Events"] }),
    ...query(build, "getEvent", { tags: ["Events"] }),
    ...mutation(build, "attendEvent", { invalidates: ["Events", "Points"] }),
    ...mutation(build, "createEvent", { invalidates: ["Events"] }),
    ...mutation(build, "updateEvent", { invalidates: ["Events"] }),
    ...mutation(build, "cancelEvent", { invalidates: ["Events"] }),
  }),
});

export const {
  useAttendEventMutation,
  useCancelEventMutation,
  useCreateEventMutation,
  useGetEventQuery,
  useListEventsInfiniteQuery,
  useUpdateEventMutation,
} = eventsApi;
