import type { ReactNode } from "react";
import { useAppSelector } from "../../../store/hooks";
import { selectOpenSession } from "../../../store/session/selectors";
import { SessionInProgress } from "./SessionInProgress";
import { SheetChoice } from "./SheetChoice";

export function WorkoutScreen(): ReactNode {
  const sessionId = useAppSelector((state) => selectOpenSession(state)?.id);
  return sessionId ? (
    <SessionInProgress key={sessionId} sessionId={sessionId} />
  ) : (
    <SheetChoice />
  );
}
