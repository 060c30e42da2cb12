import { baseApi } from "./baseApi";
import { mutation } from "./endpoints";

const accountsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ...mutation(build, "createMember", { invalidates: ["Members"] }),
    ...mutation(build, "updateMember", { invalidates: ["Members", "Me"] }),
    ...mutation(build, "reissueInviteCode"),
    ...mutation(build, "deleteMember", { invalidates: ["Members", "Me"] }),
    ...mutation(build, "importMembers", { invalidates: ["Members"] }),
    ...mutation(build, "issueInviteCodes"),
  }),
});

export const {
  useCreateMemberMutation,
  useDeleteMemberMutation,
  useImportMembersMutation,
  useIssueInviteCodesMutation,
  useReissueInviteCodeMutation,
  useUpdateMemberMutation,
} = accountsApi;
