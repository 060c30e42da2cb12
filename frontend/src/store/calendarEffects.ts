import {
  addDays,
  addMonths,
  dayAt,
  latestMonthDue,
  MONTH_CLOSE_TIME,
  monthOf,
  timeOnDay,
} from "@gym-check/common";
import { baseApi } from "../api/baseApi";
import { gymApi } from "../api/gymApi";
import { waitAtMost } from "../utils/waitAtMost";
import { mayHaveMovedTheClock, serverNowMs } from "./clockSlice";
import type { RootState } from "./rootReducer";
import type { Listen } from "./thunk";

const selectGym = gymApi.endpoints.getGym.select();

function selectTimeZone(state: RootState): string | undefined {
  return selectGym(state).data?.timeZone;
}

/** The gym's next midnight, or the month's close if that comes first. */
function nextTurnMs(nowMs: number, timeZone: string): number {
  const today = dayAt(nowMs, timeZone);
  return latestMonthDue(nowMs, timeZone) < addMonths(monthOf(today), -1)
    ? timeOnDay(today, timeZone, MONTH_CLOSE_TIME)
    : timeOnDay(addDays(today, 1), timeZone);
}

/** A new day or a closed month outdates the open screens, and the server sends no word of either. */
export function calendarEffects(listen: Listen): void {
  listen({
    predicate: (_action, state, before) =>
      selectTimeZone(state) !== selectTimeZone(before),
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      const timeZone = selectTimeZone(api.getState());
      if (!timeZone) return;
      let nowMs = serverNowMs(api.getState());
      for (;;) {
        const turnMs = nextTurnMs(nowMs, timeZone);
        await waitAtMost(turnMs - nowMs, api.take(mayHaveMovedTheClock));
        nowMs = serverNowMs(api.getState());
        if (nowMs >= turnMs) api.dispatch(baseApi.internalActions.onFocus());
      }
    },
  });
}
