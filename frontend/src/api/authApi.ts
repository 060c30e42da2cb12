import { baseApi } from "./baseApi";
import { mutation, query } from "./endpoints";

export const authApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ...query(build, "getHealth"),
    ...query(build, "getMe", { tags: ["Me"] }),
    ...mutation(build, "setUp"),
    ...mutation(build, "signIn"),
    ...mutation(build, "activate"),
    ...mutation(build, "changePassword"),
    ...mutation(build, "updateMe", {
      invalidates: ["Comments", "Posts", "Presence", "Ranking"],
    }),
    ...mutation(build, "deleteMe"),
  }),
});

export const {
  useActivateMutation,
  useChangePasswordMutation,
  useDeleteMeMutation,
  useGetHealthQuery,
  useSetUpMutation,
  useSignInMutation,
  useUpdateMeMutation,
} = authApi;
