import {
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
} from "@react-navigation/native";
import { useState } from "react";
import type { RootParams } from "./params";
import type { Visitor } from "./screenList";

const SIGNING_IN: Visitor[] = ["signedOut", "activating", "newMember"];

interface AwaitedLink {
  initialState?: InitialState;
  onReady?: () => void;
}

/** Container props that follow a web link opened while signed out, once, after sign-in. */
export function useAwaitedLink(
  visitor: Visitor,
  { enabled, config }: LinkingOptions<RootParams>,
): AwaitedLink {
  const isSigningIn = SIGNING_IN.includes(visitor);
  const [path, setPath] = useState(() =>
    enabled && isSigningIn ? location.pathname + location.search : undefined,
  );
  if (!path || isSigningIn) return {};
  return {
    initialState: getStateFromPath(path, config),
    onReady: () => setPath(undefined),
  };
}
