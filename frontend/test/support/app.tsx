import { act, render, waitFor } from "@testing-library/react-native";
import { App } from "../../src/App";
import { navigationRef } from "../../src/navigation/navigationRef";
import { acceptCredentials } from "../../src/store/authThunks";
import { createAppStore } from "../../src/store/createAppStore";
import { flushSaves } from "../../src/store/thunk";

const running = new Set<() => Promise<void>>();

afterEach(async () => {
  for (const kill of running) await kill();
});

/**
 * Launches the app with no screens. `as` signs a person in; without it, the phone's
 * storage decides who is signed in. `kill` ends the process once its writes have landed.
 */
export async function openStore({ as: person } = {}) {
  const store = createAppStore();
  const kill = async () => {
    if (!running.delete(kill)) return;
    await store.dispatch(flushSaves());
    store.stop();
  };
  running.add(kill);
  await store.launched;
  if (person) {
    await store.dispatch(
      acceptCredentials({ token: person.token, user: person.user }),
    );
  }
  return { store, kill };
}

/** Launches the whole app. To relaunch, `kill` it and call `openApp()` again. */
export async function openApp(options = {}) {
  const { store, kill: killStore } = await openStore(options);
  const view = await render(<App store={store} />);
  return {
    store,
    async navigate(name, params?) {
      await waitFor(() => expect(navigationRef.isReady()).toBe(true));
      await act(() => navigationRef.navigate(name, params));
    },
    async kill() {
      await view.unmount();
      await killStore();
    },
  };
}
