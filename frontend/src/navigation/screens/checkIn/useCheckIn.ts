import type { RouteResponse, routes } from "@gym-check/common";
import { useRef, useState } from "react";
import { useCreateCheckInMutation } from "../../../api/checkInApi";
import { useLazyGetGymQuery } from "../../../api/gymApi";
import { haptics } from "../../../device/haptics";
import { measureDistance } from "../../../device/location";

export type CheckInAttempt =
  | { status: "idle" | "sending" }
  | { status: "refused"; error: unknown; needsPermission?: boolean }
  | { status: "done"; result: RouteResponse<typeof routes.createCheckIn> };

type Method = "qr" | "code";

interface CheckIn {
  attempt: CheckInAttempt;
  send: (code: string, method: Method) => Promise<void>;
  startOver: () => void;
}

export function useCheckIn(): CheckIn {
  const [attempt, setAttempt] = useState<CheckInAttempt>({ status: "idle" });
  const [fetchGym] = useLazyGetGymQuery();
  const [createCheckIn] = useCreateCheckInMutation();
  // The camera reports a code many times before React renders again, so state would be too late.
  const latest = useRef(attempt);

  function advance(next: CheckInAttempt): void {
    latest.current = next;
    setAttempt(next);
  }

  async function request(
    code: string,
    method: Method,
  ): Promise<CheckInAttempt> {
    // Fetched afresh, so that location is asked for under today's rule and not a cached one.
    const gym = await fetchGym();
    if (gym.error || !gym.data) return { status: "refused", error: gym.error };

    // A distance that is too great still goes to the server, which decides the order of refusals.
    const place = await measureDistance(gym.data);
    if (place.problem && place.problem !== "tooFar") {
      const needsPermission = place.problem === "denied";
      return { status: "refused", error: place, needsPermission };
    }

    const { data, error } = await createCheckIn({
      body: { code, method, distanceM: place.distanceM },
    });
    return data
      ? { status: "done", result: data }
      : { status: "refused", error };
  }

  async function send(code: string, method: Method): Promise<void> {
    const { status } = latest.current;
    const retypes = method === "code" && status === "refused";
    if (status !== "idle" && !retypes) return;
    advance({ status: "sending" });
    const outcome = await request(code, method);
    if (outcome.status === "refused") haptics.warning();
    advance(outcome);
  }

  function startOver(): void {
    if (latest.current.status === "refused") advance({ status: "idle" });
  }

  return { attempt, send, startOver };
}
