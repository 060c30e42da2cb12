import { routes, user, type Credentials } from "@gym-check/common";
import { z } from "zod";
import { sendRequest } from "../api/sendRequest";
import { claimForThisTab } from "../device/tabClaim";
import { tokenStorage } from "../device/tokenStorage";
import {
  inviteCodeAccepted,
  launchedSignedOut,
  launchFailed,
  selectUser,
  signedIn,
  signedOut,
  yieldedToAnotherTab,
} from "./authSlice";
import { emptyCache, restoreCache } from "./persistence/cacheDocument";
import type { Documents } from "./persistence/documents";
import { DEVICE_KEY, memberKeys } from "./persistence/keys";
import { parseJson } from "./persistence/parseJson";
import { deviceSlices, memberSlices } from "./persistence/savedSlices";
import { DamagedDataError, readSlices } from "./persistence/sliceDocument";
import { deviceRestored } from "./storageSlice";
import type { AppThunk } from "./thunk";

const storedToken = z.object({ token: z.string(), userId: z.string() });

async function rememberedCredentials(
  documents: Documents,
): Promise<Credentials | undefined> {
  const stored = parseJson(storedToken, await tokenStorage.read());
  if (!stored) return undefined;
  // iOS keeps the keychain after an uninstall; a token without its profile is left unused.
  const text = await documents.read(memberKeys(stored.userId).profile);
  const profile = parseJson(user, text);
  return profile && { token: stored.token, user: profile };
}

/** Each tab writes the member's documents whole, so two at once would undo each other's work. */
function claimSavedData(
  userId: string,
  takeOver: boolean,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { documents }) => {
    const name = memberKeys(userId).all;
    const onLost = (): void => {
      documents.dropUnsaved(name);
      if (selectUser(getState())?.id !== userId) return;
      dispatch(yieldedToAnotherTab());
      dispatch(emptyCache());
    };
    return claimForThisTab({ name, takeOver, onLost });
  };
}

interface LaunchOptions {
  /** Just issued by the server. Without them, the ones that the phone remembers are used. */
  credentials?: Credentials;
  setDamageAside?: boolean;
  /** Open the account even if another browser tab has it. Signing in always does. */
  takeOver?: boolean;
}

/** Reads what the phone holds and opens the account, all without the network. */
export function launch({
  credentials,
  setDamageAside = false,
  takeOver = credentials !== undefined,
}: LaunchOptions = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { documents }) => {
    try {
      const { auth, storage } = getState();
      if (!storage.deviceIsRestored || auth.phase === "inAnotherTab") {
        dispatch(
          deviceRestored(
            await readSlices(
              documents,
              DEVICE_KEY,
              deviceSlices,
              setDamageAside,
            ),
          ),
        );
      }
      const account = credentials ?? (await rememberedCredentials(documents));
      if (!account) return void dispatch(launchedSignedOut());

      const userId = account.user.id;
      // Staff keep nothing here that the server lacks, and work in several tabs at the desk.
      if (
        account.user.role === "member" &&
        !(await dispatch(claimSavedData(userId, takeOver)))
      ) {
        return void dispatch(yieldedToAnotherTab());
      }
      const keys = memberKeys(userId);
      const [restored, cache] = await Promise.all([
        readSlices(documents, keys.slices, memberSlices, setDamageAside),
        documents.read(keys.cache),
      ]);
      if (credentials) {
        await tokenStorage.write(
          JSON.stringify({ token: credentials.token, userId }),
        );
      }
      dispatch(restoreCache(cache));
      dispatch(signedIn({ ...account, restored }));
    } catch (error) {
      dispatch(
        launchFailed({
          damaged: error instanceof DamagedDataError,
          credentials,
        }),
      );
    }
  };
}

/** Takes the reply of set-up, sign-in or activation. */
export function acceptCredentials(
  credentials: Credentials,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (credentials.user.needsActivation) {
      dispatch(inviteCodeAccepted(credentials));
    } else {
      await dispatch(launch({ credentials }));
    }
  };
}

/** Works offline too: the phone forgets the token whether or not the server hears of it. */
export function signOut(): AppThunk {
  return (dispatch) => {
    void dispatch(sendRequest(routes.signOut, undefined));
    dispatch(signedOut("chosen"));
  };
}
