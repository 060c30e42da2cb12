import type { Credentials, User } from "@gym-check/common";
import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { authApi } from "../api/authApi";

/** Slices read back from the phone, by name. */
export type RestoredSlices = Record<string, unknown>;

export interface LaunchFailure {
  /** The data was read but makes no sense, so trying again will not help. */
  damaged: boolean;
  /** Present when the failure came right after signing in. */
  credentials?: Credentials;
}

export type SignOutReason = "chosen" | "expired";

interface AuthState {
  phase:
    | "launching"
    | "failed"
    | "inAnotherTab"
    | "signedOut"
    | "activating"
    | "signedIn";
  token: string | null;
  user: User | null;
  failure?: LaunchFailure;
  /** Why the sign-in screen is showing again. */
  leftBecause?: SignOutReason | "deleted";
  /** A new member is offered the privacy choices before Home. */
  offersPrivacyChoices?: boolean;
}

const NOBODY = { token: null, user: null };
const initialState: AuthState = { phase: "launching", ...NOBODY };

export const authSlice = createSlice({
  name: "auth",
  initialState,
  reducers: {
    launchedSignedOut: (): AuthState => ({ phase: "signedOut", ...NOBODY }),
    launchFailed: (
      _state,
      action: PayloadAction<LaunchFailure>,
    ): AuthState => ({ phase: "failed", ...NOBODY, failure: action.payload }),
    /** The member stays signed in, but their saved data is now another browser tab's to change. */
    yieldedToAnotherTab: (): AuthState => ({
      phase: "inAnotherTab",
      ...NOBODY,
    }),
    inviteCodeAccepted: (
      _state,
      action: PayloadAction<Credentials>,
    ): AuthState => ({ phase: "activating", ...action.payload }),
    /** Also at each launch. The member's saved slices are restored by this same action. */
    signedIn: (
      state,
      action: PayloadAction<Credentials & { restored: RestoredSlices }>,
    ): AuthState => ({
      phase: "signedIn",
      token: action.payload.token,
      user: action.payload.user,
      offersPrivacyChoices:
        state.user?.role === "member" && !state.user.activated,
    }),
    privacyChoicesSeen: (state) => {
      state.offersPrivacyChoices = false;
    },
    signedOut: (
      _state,
      action: PayloadAction<SignOutReason | undefined>,
    ): AuthState => ({
      phase: "signedOut",
      ...NOBODY,
      leftBecause: action.payload,
    }),
    /** The refused token turns out to have been a deleted account's. */
    deletionLearned: (state) => {
      if (state.leftBecause === "expired") state.leftBecause = "deleted";
    },
    accountDeleted: (): AuthState => ({
      phase: "signedOut",
      ...NOBODY,
      leftBecause: "deleted",
    }),
  },
  extraReducers: (builder) => {
    const { getMe, updateMe } = authApi.endpoints;
    builder.addMatcher(
      isAnyOf(getMe.matchFulfilled, updateMe.matchFulfilled),
      (state, action: PayloadAction<User>) => {
        if (state.user?.id === action.payload.id) state.user = action.payload;
      },
    );
  },
  selectors: {
    selectUser: (state) => (state.phase === "signedIn" ? state.user : null),
    selectToken: (state) => (state.phase === "signedIn" ? state.token : null),
  },
});

export const {
  accountDeleted,
  deletionLearned,
  inviteCodeAccepted,
  launchedSignedOut,
  launchFailed,
  privacyChoicesSeen,
  signedIn,
  signedOut,
  yieldedToAnotherTab,
} = authSlice.actions;
export const isAccountChange = isAnyOf(
  signedIn,
  signedOut,
  accountDeleted,
  yieldedToAnotherTab,
);
export const { selectToken, selectUser } = authSlice.selectors;
