import type { ActiveSheets } from "@gym-check/common";
import { useMemo } from "react";
import { useGetActiveSheetsQuery } from "../api/sessionsApi";
import type { QueryResult } from "../components";
import { useAppSelector } from "../store/hooks";
import {
  selectLastEnded,
  selectUnsyncedWorkouts,
} from "../store/session/selectors";
import {
  type SheetsOnPhone,
  sheetsOnPhone,
} from "../store/session/sheetsOnPhone";

const NO_SHEETS: SheetsOnPhone = { sheets: [], today: undefined, lastSets: [] };

/** The member's sheets, with today's and last time's numbers right even without a connection. */
export function useTodaysSheets(): SheetsOnPhone & {
  query: QueryResult<ActiveSheets>;
} {
  const query = useGetActiveSheetsQuery();
  const unsynced = useAppSelector(selectUnsyncedWorkouts);
  const lastEnded = useAppSelector(selectLastEnded);
  const known = query.data;
  const sheets = useMemo(() => {
    const ended = lastEnded ? [...unsynced, lastEnded] : unsynced;
    return known ? sheetsOnPhone(known, ended) : NO_SHEETS;
  }, [known, unsynced, lastEnded]);
  return { ...sheets, query };
}
