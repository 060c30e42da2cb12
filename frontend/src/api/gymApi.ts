import { baseApi } from "./baseApi";
import { mutation, query } from "./endpoints";

export const gymApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ...query(build, "getGym", { tags: ["Gym"], offline: true }),
    ...mutation(build, "updateGym", { invalidates: ["Gym", "CheckInCode"] }),
    ...query(build, "listKeys", { tags: ["Keys"] }),
    ...mutation(build, "createKey", { invalidates: ["Keys"] }),
    ...mutation(build, "revokeKey", { invalidates: ["Keys"] }),
  }),
});

export const {
  useCreateKeyMutation,
  useGetGymQuery,
  useLazyGetGymQuery,
  useListKeysQuery,
  useRevokeKeyMutation,
  useUpdateGymMutation,
} = gymApi;
