import { baseApi } from "./baseApi";
import { mutation, pagedQuery, query } from "./endpoints";
import type { Tag } from "./tags";

// A block hides a member from each of these, and unblocking brings them back.
const AFFECTED_BY_BLOCKS: Tag[] = [
  "Blocks",
  "Comments",
  "Invites",
  "Members",
  "Notifications",
  "Posts",
  "Presence",
];

export const communityApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ...pagedQuery(build, "listPosts", { tags: ["Posts"] }),
    ...query(build, "getPost", { tags: ["Posts"] }),
    ...mutation(build, "createPost", { invalidates: ["Posts"] }),
    ...mutation(build, "deletePost", { invalidates: ["Posts"] }),
    ...pagedQuery(build, "listComments", { tags: ["Comments"] }),
    ...mutation(build, "addComment", { invalidates: ["Comments", "Posts"] }),
    ...mutation(build, "removeComment", { invalidates: ["Comments", "Posts"] }),
    ...pagedQuery(build, "listTaggableMembers", { tags: ["Members"] }),
    ...query(build, "getTrainingNow", { tags: ["Presence"] }),
    ...pagedQuery(build, "listInvites", { tags: ["Invites"] }),
    ...mutation(build, "createInvite", { invalidates: ["Invites"] }),
    ...mutation(build, "answerInvite", { invalidates: ["Invites"] }),
    ...pagedQuery(build, "listBlocks", { tags: ["Blocks"] }),
    ...mutation(build, "createBlock", { invalidates: AFFECTED_BY_BLOCKS }),
    ...mutation(build, "removeBlock", { invalidates: AFFECTED_BY_BLOCKS }),
    ...pagedQuery(build, "listReports", { tags: ["Reports"] }),
    ...mutation(build, "createReport", {
      invalidates: ["Comments", "Posts", "Reports"],
    }),
    ...mutation(build, "resolveReport", {
      invalidates: ["Comments", "Posts", "Reports"],
    }),
  }),
});

export const {
  useAddCommentMutation,
  useAnswerInviteMutation,
  useCreateBlockMutation,
  useCreateInviteMutation,
  useCreatePostMutation,
  useCreateReportMutation,
  useDeletePostMutation,
  useGetPostQuery,
  useGetTrainingNowQuery,
  useListBlocksInfiniteQuery,
  useListCommentsInfiniteQuery,
  useListInvitesInfiniteQuery,
  useListPostsInfiniteQuery,
  useListReportsInfiniteQuery,
  useListTaggableMembersInfiniteQuery,
  useRemoveBlockMutation,
  useRemoveCommentMutation,
  useResolveReportMutation,
} = communityApi;
