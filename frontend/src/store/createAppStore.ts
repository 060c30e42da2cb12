import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from "@reduxjs/toolkit";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { baseApi } from "../api/baseApi";
import { launch } from "./authThunks";
import {
  appBackgrounded,
  appForegrounded,
  networkChanged,
} from "./connectionSlice";
import { effects } from "./effects";
import { emptyCache } from "./persistence/cacheDocument";
import { openDocuments } from "./persistence/documents";
import { rootReducer, type RootState } from "./rootReducer";
import {
  saveFailed,
  saveRecovered,
  selectHasUnsavedChanges,
} from "./storageSlice";
import type { AppDispatch, Services } from "./thunk";

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Resolves once the phone's saved data has been read, or has failed to be. */
  launched: Promise<void>;
  /** Ends every effect and write, as the end of the process would. */
  stop: () => void;
}

/** One run of the app: it starts reading the phone's saved data at once. */
export function createAppStore(): AppStore {
  const documents = openDocuments((succeeded) => {
    if (succeeded === selectHasUnsavedChanges(store.getState())) {
      store.dispatch(succeeded ? saveRecovered() : saveFailed());
    }
  });
  const services: Services = { documents };
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // Both walk the whole cache on each action, which slows development builds to a crawl.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  for (const register of effects) register(listeners.startListening);

  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => {
      store.dispatch(networkChanged({ connected: isConnected !== false }));
    }),
    AppState.addEventListener("change", (status) => {
      if (status === "active") store.dispatch(appForegrounded());
      if (status === "background") store.dispatch(appBackgrounded());
    }),
  ];

  return {
    ...store,
    launched: store.dispatch(launch()),
    stop: () => {
      documents.close();
      listeners.clearListeners();
      for (const subscription of subscriptions) subscription.remove();
      store.dispatch(emptyCache());
    },
  };
}
