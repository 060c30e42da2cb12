import { baseApi } from "./baseApi";
import { mutation, pagedQuery, query } from "./endpoints";

const pointsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ...query(build, "getPoints", { tags: ["Points"], offline: true }),
    ...pagedQuery(build, "listEntries", { tags: ["Points"], offline: true }),
    ...query(build, "getMemberPoints", { tags: ["Points"] }),
    ...pagedQuery(build, "listMemberEntries", { tags: ["Points"] }),
    ...mutation(build, "voidEntry", { invalidates: ["Points", "Members"] }),
  }),
});

export const {
  useGetMemberPointsQuery,
  useGetPointsQuery,
  useListEntriesInfiniteQuery,
  useListMemberEntriesInfiniteQuery,
  useVoidEntryMutation,
} = pointsApi;
