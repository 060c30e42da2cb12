import { gymApi } from "../api/gymApi";

export function phoneTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The gym's time zone; the phone's stands in until the first reply after signing in. */
export function useTimeZone(): string {
  const { data: gym } = gymApi.endpoints.getGym.useQueryState(undefined);
  return gym?.timeZone ?? phoneTimeZone();
}
