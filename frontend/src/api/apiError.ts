/** Why a request failed. A plain object, so that it can live in the store. */
export interface ApiError {
  /**
   * `refused` is a 4xx; `server` a 5xx or a reply outside the contract;
   * `cancelled` a request that was aborted or whose account signed out.
   */
  kind: "network" | "refused" | "server" | "cancelled";
  status?: number;
  code: string;
  /** Written for the member, and shown as it is. */
  message: string;
}

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

export const OFFLINE: ApiError = {
  kind: "network",
  code: "offline",
  message: "The gym's server cannot be reached. Check your connection.",
};

export const CANCELLED: ApiError = {
  kind: "cancelled",
  code: "cancelled",
  message: "The request was cancelled.",
};
