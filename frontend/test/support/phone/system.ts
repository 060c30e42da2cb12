import { AccessibilityInfo, AppState, Linking } from "react-native";

const stateListeners = new Set();
let agenda = [];
let heldReplies = [];

function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...stateListeners]) listener(state);
}

/** The app's place on the phone, and the system's own clockwork, which runs on while the app does not. */
export const system = {
  /** No timer fires and no reply arrives, as in a suspended app. */
  isFrozen: false,
  /** The pages of the system's settings that the app opened. */
  openedSettings: [],
  /** What a screen reader was told. */
  announcements: [],
  /** `(callName) => ({ takesMs?, repliesAfterMs?, fails? })` makes notification calls slow or broken. */
  misbehave: undefined,

  isOnScreen: () => AppState.currentState !== "background",
  lock({ frozen = true } = {}) {
    if (system.isOnScreen()) setAppState("background");
    system.isFrozen = frozen;
  },
  unlock() {
    system.isFrozen = false;
    setAppState("active");
    for (const reply of heldReplies.splice(0)) reply();
  },
  /** Calls that were on their way die with the process. */
  appDied() {
    agenda = agenda.filter(({ diesWithApp }) => !diesWithApp);
    heldReplies = [];
    AppState.currentState = "background";
  },

  later(atMs, run, { diesWithApp = false } = {}) {
    agenda.push({ atMs, run, diesWithApp });
  },
  nextEventMs: () => Math.min(...agenda.map(({ atMs }) => atMs)),
  runDueEvents() {
    for (;;) {
      const index = agenda.findIndex(({ atMs }) => atMs <= Date.now());
      if (index < 0) return;
      agenda.splice(index, 1)[0].run();
    }
  },

  /** A call from the app: it takes effect, then answers, and each can be late. */
  call(name, effect) {
    const { takesMs, repliesAfterMs, fails } = system.misbehave?.(name) ?? {};
    const after = (delayMs, run) =>
      delayMs
        ? system.later(Date.now() + delayMs, run, { diesWithApp: true })
        : run();
    return new Promise((resolve, reject) => {
      after(takesMs, () => {
        let reply;
        try {
          if (fails) throw new Error(`${name} failed`);
          const result = effect();
          reply = () => resolve(result);
        } catch (error) {
          reply = () => reject(error);
        }
        after(repliesAfterMs, () =>
          system.isFrozen ? heldReplies.push(reply) : reply(),
        );
      });
    });
  },

  reset() {
    agenda = [];
    heldReplies = [];
    Object.assign(system, {
      isFrozen: false,
      openedSettings: [],
      announcements: [],
      misbehave: undefined,
    });
    AppState.currentState = "active";
    AppState.addEventListener = (type, listener) => {
      if (type === "change") stateListeners.add(listener);
      return { remove: () => stateListeners.delete(listener) };
    };
    AccessibilityInfo.announceForAccessibilityWithOptions = (message) =>
      void system.announcements.push(message);
    Linking.openSettings = jest.fn(
      async () => void system.openedSettings.push("app"),
    );
    Linking.sendIntent = async (action, extras) =>
      void system.openedSettings.push(`${action} ${extras.at(-1).value}`);
  },
};
