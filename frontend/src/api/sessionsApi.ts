import { baseApi } from "./baseApi";
import { pagedQuery, query } from "./endpoints";

/** Reads only: every change to a session goes through the queue in `store/session`. */
const sessionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ...query(build, "getActiveSheets", { tags: ["Sheets"], offline: true }),
    ...pagedQuery(build, "listSessions", { tags: ["Sessions"], offline: true }),
    ...query(build, "listTrainedDays", { tags: ["Sessions"] }),
    ...query(build, "listTrainedExercises", { tags: ["Sessions"] }),
    ...query(build, "listBestWeights", { tags: ["Sessions"] }),
    ...pagedQuery(build, "listMemberSessions", { tags: ["Sessions"] }),
  }),
});

export const {
  useGetActiveSheetsQuery,
  useListBestWeightsQuery,
  useListMemberSessionsInfiniteQuery,
  useListSessionsInfiniteQuery,
  useListTrainedDaysQuery,
  useListTrainedExercisesQuery,
} = sessionsApi;
