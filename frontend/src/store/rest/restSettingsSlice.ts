import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { ALERT_STYLES } from "../../device/alerts/types";

export const restSettings = z.object({
  style: z.enum(ALERT_STYLES),
  keepsScreenOn: z.boolean(),
  /** Each permission is explained once. After that only the warnings bring it up. */
  explainedNotifications: z.boolean(),
  explainedExactAlarms: z.boolean(),
});
export type RestSettings = z.infer<typeof restSettings>;

const initialState: RestSettings = {
  style: "sound",
  keepsScreenOn: false,
  explainedNotifications: false,
  explainedExactAlarms: false,
};

/** Kept for the phone rather than the member, as its permissions are. */
export const restSettingsSlice = createSlice({
  name: "restSettings",
  initialState,
  reducers: {
    restSettingsChanged: (
      state,
      { payload }: PayloadAction<Partial<RestSettings>>,
    ) => ({ ...state, ...payload }),
  },
  selectors: { selectRestSettings: (state) => state },
});

export const { restSettingsChanged } = restSettingsSlice.actions;
export const { selectRestSettings } = restSettingsSlice.selectors;
