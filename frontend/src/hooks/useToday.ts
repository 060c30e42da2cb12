import { dayAt } from "@gym-check/common";
import { serverNowMs } from "../store/clockSlice";
import { useAppSelector } from "../store/hooks";
import { useTimeZone } from "./useTimeZone";

/** The gym's day. It is read again at every change in the store, and `calendarEffects` makes one at midnight. */
export function useToday(): string {
  const timeZone = useTimeZone();
  return useAppSelector((state) => dayAt(serverNowMs(state), timeZone));
}
