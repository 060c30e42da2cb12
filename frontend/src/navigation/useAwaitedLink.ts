import {
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
} from "@react-navigation/native";
import { useState } from "react";
import { authApi } from "../api/authApi";
import { useAppSelector } from "../store/hooks";
import type { RootParams } from "./params";
import type { Visitor } from "./screenList";

const SIGNING_IN: Visitor[] = ["signedOut", "activating", "newMember"];

const selectMe = authApi.endpoints.getMe.select(undefined);

/**
 * Where to start for the web link that opened the app. It waits through sign-in, also
 * when the stored token turns out to have ended, and is never followed for the next person.
 */
export function useAwaitedLink(
  visitor: Visitor,
  { enabled, config }: LinkingOptions<RootParams>,
): InitialState | undefined {
  const isSigningIn = SIGNING_IN.includes(visitor);
  const [path, setPath] = useState(() =>
    enabled ? location.pathname + location.search : undefined,
  );
  const isAccepted = useAppSelector((state) => selectMe(state).isSuccess);
  const hasLeft = useAppSelector(({ auth }) => auth.leftBecause === "chosen");
  const isFollowed = path !== undefined && !isSigningIn;
  const [wasAccepted, setWasAccepted] = useState(false);
  if (isFollowed && isAccepted && !wasAccepted) setWasAccepted(true);
  if (path && (hasLeft || (wasAccepted && isSigningIn))) setPath(undefined);
  return isFollowed ? getStateFromPath(path, config) : undefined;
}
