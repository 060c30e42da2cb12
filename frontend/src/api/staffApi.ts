import { baseApi } from "./baseApi";
import { mutation, pagedQuery, query } from "./endpoints";

const staffApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ...pagedQuery(build, "listMembers", { tags: ["Members"] }),
    ...query(build, "getMember", { tags: ["Members"] }),
    ...pagedQuery(build, "listMemberCheckIns"),
    ...query(build, "listMemberSheets", { tags: ["Sheets"] }),
    ...query(build, "listExerciseNames", { tags: ["Sheets"] }),
    ...mutation(build, "createSheet", { invalidates: ["Sheets", "Members"] }),
    ...mutation(build, "updateSheet", { invalidates: ["Sheets"] }),
    ...mutation(build, "reorderSheets", { invalidates: ["Sheets"] }),
    ...mutation(build, "archiveSheet", { invalidates: ["Sheets", "Members"] }),
    ...mutation(build, "copySheet", { invalidates: ["Sheets", "Members"] }),
  }),
});

export const {
  useArchiveSheetMutation,
  useCopySheetMutation,
  useCreateSheetMutation,
  useGetMemberQuery,
  useListExerciseNamesQuery,
  useListMemberCheckInsInfiniteQuery,
  useListMemberSheetsQuery,
  useListMembersInfiniteQuery,
  useReorderSheetsMutation,
  useUpdateSheetMutation,
} = staffApi;
