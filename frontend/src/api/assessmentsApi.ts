import { baseApi } from "./baseApi";
import { mutation, pagedQuery } from "./endpoints";

const assessmentsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ...pagedQuery(build, "listMyAssessments", { tags: ["Assessments"] }),
    ...pagedQuery(build, "listMemberAssessments", { tags: ["Assessments"] }),
    ...mutation(build, "createAssessment", { invalidates: ["Assessments"] }),
  }),
});

export const {
  useCreateAssessmentMutation,
  useListMemberAssessmentsInfiniteQuery,
  useListMyAssessmentsInfiniteQuery,
} = assessmentsApi;
