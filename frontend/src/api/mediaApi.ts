import { baseApi } from "./baseApi";
import { mutation } from "./endpoints";

const mediaApi = baseApi.injectEndpoints({
  endpoints: (build) => mutation(build, "uploadMedia"),
});

export const { useUploadMediaMutation } = mediaApi;
