import { MAX_IDS_ASKED, routes } from "@gym-check/common";
import { isAnyOf } from "@reduxjs/toolkit";
import { sendRequest } from "../api/sendRequest";
import { eraseAllTemporaryFiles } from "../device/temporaryFile";
import {
  deletionLearned,
  isAccountChange,
  launchedSignedOut,
  selectUser,
  signedIn,
  signedOut,
} from "./authSlice";
import { appForegrounded, reconnected } from "./connectionSlice";
import { memberKeys, ownersOf } from "./persistence/keys";
import type { Listen } from "./thunk";

/** Removes what the phone still holds for no one. */
export function leftoverEffects(listen: Listen): void {
  // No draft is open at these moments, and a killed app cannot have tidied up after its own.
  listen({
    matcher: isAnyOf(launchedSignedOut, isAccountChange),
    effect: eraseAllTemporaryFiles,
  });

  // A signed-out member's workouts wait for their return, unless the account has been deleted.
  listen({
    matcher: isAnyOf(
      launchedSignedOut,
      signedIn,
      signedOut,
      appForegrounded,
      reconnected,
    ),
    effect: async (
      _action,
      { dispatch, getState, getOriginalState, extra: { documents } },
    ) => {
      const lastUserId = getOriginalState().auth.user?.id;
      const ids = ownersOf(await documents.keys().catch(() => [])).filter(
        (id) => id !== selectUser(getState())?.id,
      );
      for (let from = 0; from < ids.length; from += MAX_IDS_ASKED) {
        const body = { ids: ids.slice(from, from + MAX_IDS_ASKED) };
        const { data } = await dispatch(
          sendRequest(routes.pickErasedAccounts, { body }),
        );
        for (const id of data?.ids ?? []) {
          documents.erase(memberKeys(id).all);
          if (id === lastUserId) dispatch(deletionLearned());
        }
      }
    },
  });
}
