import { baseApi } from "./baseApi";
import { mutation, pagedQuery, query } from "./endpoints";
import type { Tag } from "./tags";

// Opening a challenge can pay its bonus at once, and cancelling one takes it back.
const invalidates: Tag[] = ["Challenges", "Points"];

const challengesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ...query(build, "listChallenges", {
      tags: ["Challenges", "Points"],
      offline: true,
    }),
    ...pagedQuery(build, "listStaffChallenges", { tags: ["Challenges"] }),
    ...mutation(build, "createChallenge", { invalidates }),
    ...mutation(build, "updateChallenge", { invalidates }),
    ...mutation(build, "cancelChallenge", { invalidates }),
  }),
});

export const {
  useCancelChallengeMutation,
  useCreateChallengeMutation,
  useListChallengesQuery,
  useListStaffChallengesInfiniteQuery,
  useUpdateChallengeMutation,
} = challengesApi;
