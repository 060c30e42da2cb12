import { createAction, createSlice } from "@reduxjs/toolkit";
import type { RestoredSlices } from "./authSlice";

/** The slices that belong to the phone rather than to a member have been read. */
export const deviceRestored = createAction<RestoredSlices>(
  "storage/deviceRestored",
);

export const storageSlice = createSlice({
  name: "storage",
  initialState: { deviceIsRestored: false, hasUnsavedChanges: false },
  reducers: {
    saveFailed: (state) => {
      state.hasUnsavedChanges = true;
    },
    saveRecovered: (state) => {
      state.hasUnsavedChanges = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(deviceRestored, (state) => {
      state.deviceIsRestored = true;
    });
  },
  selectors: { selectHasUnsavedChanges: (state) => state.hasUnsavedChanges },
});

export const { saveFailed, saveRecovered } = storageSlice.actions;
export const { selectHasUnsavedChanges } = storageSlice.selectors;
