import type { User } from "@gym-check/common";
import { selectUser } from "../store/authSlice";
import { useAppSelector } from "../store/hooks";

/** For screens behind sign-in, which leave in the same render as their user. */
export function useUser(): User {
  const user = useAppSelector(selectUser);
  if (!user) throw new Error("useUser was called outside a signed-in screen");
  return user;
}
