import { baseApi } from "./baseApi";
import { mutation, pagedQuery, query } from "./endpoints";

const rankingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // "Me" too, because the member's own row follows their display mode.
    ...pagedQuery(build, "getRanking", {
      tags: ["Ranking", "Points", "Me"],
      offline: "firstPage",
    }),
    ...pagedQuery(build, "getStaffRanking", { tags: ["Ranking", "Points"] }),
    ...query(build, "listMedals", { tags: ["Medals"], offline: true }),
    ...mutation(build, "markMedalAnnounced", { invalidates: ["Medals"] }),
  }),
});

export const {
  useGetRankingInfiniteQuery,
  useGetStaffRankingInfiniteQuery,
  useListMedalsQuery,
  useMarkMedalAnnouncedMutation,
} = rankingApi;
