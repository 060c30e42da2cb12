import { selectAlertState } from "../../src/store/rest/alertState";
import { restAlertId } from "../../src/store/rest/alertPlan";
import { restSettingsChanged } from "../../src/store/rest/restSettingsSlice";
import {
  restAdjusted,
  restSkipped,
  selectRest,
} from "../../src/store/rest/restSlice";
import { startWorkout, toggleSet } from "../../src/store/session/actions";
import { openStore } from "../support/app";
import { audio } from "../support/phone/audio";
import { hardware } from "../support/phone/hardware";
import { network } from "../support/phone/network";
import { notifications } from "../support/phone/notifications";
import { storage } from "../support/phone/storage";
import { system } from "../support/phone/system";
import { passTime } from "../support/phone/time";
import { armedRests, inAppAlerts, isAndroid, restsInTray } from "./alerts";

const START_MS = 1_800_000_000_000;
/** Longer than the slowest call and the slowest retry together. */
const SETTLING_MS = 45_000;

const SHEET = {
  id: "5e9154a5-3098-448c-a646-cc61e7ac5558",
  name: "Legs",
  active: true,
  exercises: [15, 30, 90, 600].map((restSec) => ({
    exerciseName: `Rest ${restSec}`,
    sets: 1,
    targetReps: 8,
    restSec,
  })),
};

/** A member and a phone. It knows the app only through its store and the system's records. */
export async function openPhone(member) {
  for (const part of [audio, hardware, network, notifications, storage, system])
    part.reset();
  jest.clearAllTimers();
  jest.setSystemTime(START_MS);
  network.intercept = () => new Promise(() => {});

  let app;
  /** By alert id: each rest that was still running at its deadline. */
  const due = new Map();
  const chimedFor = [];
  let lastRest;

  function follow() {
    const rest = lastRest;
    const id = rest && restAlertId(rest);
    if (rest && !rest.isOver && Date.now() >= rest.endsAtMs && !due.has(id)) {
      due.set(id, rest);
    }
    while (chimedFor.length < inAppAlerts().length) chimedFor.push(id);
    if (app) lastRest = selectRest(app.store.getState());
  }

  const pass = (durationMs) =>
    passTime(durationMs, async (step) => {
      await step();
      follow();
    });

  /** The id of the rest behind each alert, from the app or from the system. */
  const alerts = () => [
    ...chimedFor,
    ...notifications.rung.map(({ id }) => id),
  ];

  /** Back between the deadline and its whole second, the member sees "Rest over" before any alert. */
  function excuseIfSeenFirst() {
    if (!lastRest || Date.now() - lastRest.endsAtMs >= 1000) return;
    const id = restAlertId(lastRest);
    if (due.has(id) && !alerts().includes(id)) due.set(id, null);
  }

  async function open() {
    if (!system.isOnScreen()) excuseIfSeenFirst();
    if (!system.isOnScreen()) system.unlock();
    app ??= await openStore();
    await pass(0);
  }

  async function kill() {
    if (!app) return;
    await app.kill();
    app = undefined;
    system.appDied();
    system.lock();
  }

  async function onScreen(action) {
    await open();
    app.store.dispatch(action());
  }

  async function forceStop() {
    await kill();
    notifications.deleteAlarms();
  }

  function expectInLine() {
    const state = app.store.getState();
    const rest = selectRest(state);
    const isPermitted = notifications.permission === "granted";
    if (!rest || rest.isOver) expect(restsInTray()).toEqual([]);
    if (!rest || rest.isOver || !isPermitted) expect(armedRests()).toEqual([]);
    if (!rest || rest.isOver) return;

    const lengthSec = (rest.endsAtMs - rest.startedAtMs) / 1000;
    expect(lengthSec >= 15 && lengthSec <= 600).toBe(true);
    // So close to its end, a rest is finished in the app.
    if (rest.endsAtMs - Date.now() < 2000) return;
    const shown = selectAlertState(state, restAlertId(rest));
    if (!isPermitted) return expect(shown).toBe("notificationsOff");
    expect(armedRests()).toHaveLength(1);
    if (!notifications.allowsExactAlarms) {
      return expect(shown).toBe("exactAlarmsOff");
    }
    const lateMs = armedRests()[0].firesAtMs - rest.endsAtMs;
    expect([shown, lateMs >= 0 && lateMs < 1000]).toEqual(["set", true]);
  }

  /** While scheduling keeps failing, the sheet may say "set" only of an alert that is. */
  async function expectArmedOrWarned() {
    system.misbehave = (call) => ({ fails: call === "schedule" });
    await open();
    await pass(SETTLING_MS);
    const rest = selectRest(app.store.getState());
    if (!rest || rest.endsAtMs - Date.now() < 2000) return;
    const shown = selectAlertState(app.store.getState(), restAlertId(rest));
    expect(shown).not.toBe("setting");
    if (shown === "set") expectInLine();
  }

  const moves = {
    open,
    kill,
    forceStop,
    toggle: (exerciseIndex) =>
      onScreen(() => toggleSet({ exerciseIndex, setIndex: 0 })),
    adjust: (direction) => onScreen(() => restAdjusted(direction)),
    skip: () => onScreen(restSkipped),
    style: (style) => onScreen(() => restSettingsChanged({ style })),
    wait: pass,
    waitNearDeadline: (offsetMs) =>
      pass(Math.max(0, (lastRest?.endsAtMs ?? 0) + offsetMs - Date.now())),
    lock: (frozen) => app && system.lock({ frozen: frozen || system.isFrozen }),
    async tapAlert(button) {
      const [id] = restsInTray();
      if (!id) return;
      notifications.tap(id, button);
      await open();
    },
    permission(status) {
      system.lock();
      notifications.permission = status;
    },
    async exactAlarms(isAllowed) {
      if (!isAndroid) return;
      system.lock();
      if (notifications.allowsExactAlarms && !isAllowed) await forceStop();
      notifications.allowsExactAlarms = isAllowed;
    },
    misbehave(faults) {
      let calls = 0;
      system.misbehave = () => faults[calls++ % faults.length];
    },
    async settle() {
      system.misbehave = undefined;
      await open();
      await pass(SETTLING_MS);
      expectInLine();
    },
  };

  app = await openStore({ as: member });
  app.store.dispatch(startWorkout(SHEET, []));
  await pass(0);

  return {
    due,
    kill,
    expectArmedOrWarned,
    async play(name, argument?) {
      await moves[name](argument);
      await pass(0);
    },
    expectInLineIfOnScreen: () => app && system.isOnScreen() && expectInLine(),
    alerts,
  };
}
