import { isAnyOf } from "@reduxjs/toolkit";
import { authApi } from "../api/authApi";
import { gymApi } from "../api/gymApi";
import { tokenRefused } from "../api/requestEvents";
import { tokenStorage } from "../device/tokenStorage";
import { accountDeleted, signedIn, signedOut } from "./authSlice";
import { emptyCache } from "./persistence/cacheDocument";
import { memberKeys } from "./persistence/keys";
import type { Listen } from "./thunk";

export function authEffects(listen: Listen): void {
  listen({
    actionCreator: signedIn,
    effect: (_action, { dispatch }) => {
      // These two stay subscribed, and so fresh, for as long as the account is open.
      const options = {
        forceRefetch: true,
        subscriptionOptions: { refetchOnFocus: true, refetchOnReconnect: true },
      };
      void dispatch(authApi.endpoints.getMe.initiate(undefined, options));
      void dispatch(gymApi.endpoints.getGym.initiate(undefined, options));
    },
  });

  listen({
    actionCreator: tokenRefused,
    effect: (_action, { dispatch }) => {
      dispatch(signedOut("expired"));
    },
  });

  listen({
    matcher: authApi.endpoints.deleteMe.matchFulfilled,
    effect: (_action, { dispatch }) => {
      dispatch(accountDeleted());
    },
  });

  listen({
    matcher: isAnyOf(signedOut, accountDeleted),
    effect: async (action, { dispatch, getOriginalState, extra }) => {
      const { user } = getOriginalState().auth;
      dispatch(emptyCache());
      if (!user) return;
      const keys = memberKeys(user.id);
      // After a sign-out the saved slices stay, since they may hold a workout not yet sent.
      const doomed = accountDeleted.match(action)
        ? [keys.all]
        : [keys.profile, keys.cache];
      doomed.forEach(extra.documents.erase);
      await tokenStorage.clear();
    },
  });
}
