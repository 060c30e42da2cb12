import { baseApi } from "./baseApi";
import { mutation, query } from "./endpoints";

const checkInApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ...mutation(build, "createCheckIn", {
      invalidates: ["Challenges", "Points", "Presence", "Ranking"],
    }),
    ...query(build, "getCheckInCode", { tags: ["CheckInCode"] }),
    ...mutation(build, "rotateCheckInCode", { invalidates: ["CheckInCode"] }),
  }),
});

export const {
  useCreateCheckInMutation,
  useGetCheckInCodeQuery,
  useRotateCheckInCodeMutation,
} = checkInApi;
