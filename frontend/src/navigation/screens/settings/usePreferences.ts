import type { RouteInput, routes, User } from "@gym-check/common";
import { useRef, useState } from "react";
import { useUpdateMeMutation } from "../../../api/authApi";
import { useUser } from "../../../hooks/useUser";

type Change = RouteInput<typeof routes.updateMe>["body"];

export interface Preferences {
  /** The account with the changes that are on their way. A refused change drops out again. */
  shown: User;
  change: (change: Change) => void;
  error: unknown;
}

function withChange(user: User, change: Change): User {
  const notifPrefs = { ...user.notifPrefs, ...change.notifPrefs };
  return { ...user, ...change, notifPrefs };
}

export function usePreferences(): Preferences {
  const user = useUser();
  const [updateMe] = useUpdateMeMutation();
  const [pending, setPending] = useState<Change[]>([]);
  const [error, setError] = useState<unknown>();
  // One at a time, or two quick taps of a switch could reach the server in the wrong order.
  const lastRequest = useRef(Promise.resolve());

  function change(body: Change): void {
    setError(undefined);
    setPending((changes) => [...changes, body]);
    lastRequest.current = lastRequest.current.then(async () => {
      const result = await updateMe({ body });
      if (result.error) setError(result.error);
      setPending((changes) => changes.slice(1));
    });
  }

  return { shown: pending.reduce(withChange, user), change, error };
}
