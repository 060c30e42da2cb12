import * as fc from "fast-check";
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
import { openGym } from "../support/gym";
import { audio } from "../support/phone/audio";
import { hardware } from "../support/phone/hardware";
import { network } from "../support/phone/network";
import { notifications } from "../support/phone/notifications";
import { storage } from "../support/phone/storage";
import { system } from "../support/phone/system";
import { passTime, stopTheClock } from "../support/phone/time";
import { armedRests, inAppAlerts, isAndroid, restsInTray } from "./alerts";

const SEED = Number(process.env.REST_SEED ?? 20_270_106) + Number(isAndroid);
/** Half run under each of the two presets, from different seeds. */
const SEQUENCES = Number(process.env.REST_SEQUENCES ?? 10_000) / 2;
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

const move = (name, argument = fc.constant(null), weight = 1) => ({
  arbitrary: fc.tuple(fc.constant(name), argument),
  weight,
});

const MEMBERS_MOVES = [
  move("toggle", fc.nat(3), 6),
  move("adjust", fc.constantFrom("longer", "shorter"), 4),
  move("skip"),
  move("style", fc.constantFrom("sound", "vibration")),
  move("wait", fc.nat(20_000), 4),
  move("waitNearDeadline", fc.integer({ min: -1500, max: 1500 }), 3),
  move("lock", fc.boolean(), 3),
  move("open", undefined, 2),
  move("kill", undefined, 2),
  move("tapAlert", fc.constantFrom(undefined, "+15 s")),
];

const fault = fc.record({
  takesMs: fc.constantFrom(0, 0, 40, 900, 7000),
  repliesAfterMs: fc.constantFrom(0, 0, 40, 900),
  fails: fc.constantFrom(false, false, false, true),
});

const PHONES_MOVES = [
  move("permission", fc.constantFrom("granted", "granted", "denied"), 2),
  move("exactAlarms", fc.boolean()),
  move("forceStop"),
  move("misbehave", fc.array(fault, { minLength: 1, maxLength: 5 }), 4),
  move("settle", undefined, 2),
];

const sequenceOf = (moves) =>
  fc.array(fc.oneof(...moves), { minLength: 4, maxLength: 24, size: "max" });

/** A member and a phone. It knows the app only through its store and the system's records. */
async function openPhone(member) {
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

let member;
beforeAll(async () => {
  member = await (await openGym()).addMember("Ana");
  stopTheClock();
});
afterAll(() => jest.useRealTimers());

function check(sequences, numRuns, run) {
  const property = fc.asyncProperty(sequences, async (sequence) => {
    const phone = await openPhone(member);
    try {
      await run(phone, sequence);
    } finally {
      await phone.kill();
    }
  });
  return fc.assert(property, { seed: SEED, numRuns: Math.ceil(numRuns) });
}

const LIMIT_MS = 900_000;

test(
  "on a sound phone, the alert is right after every move and each rest alerts exactly once",
  () =>
    check(sequenceOf(MEMBERS_MOVES), SEQUENCES * 0.3, async (phone, moves) => {
      for (const [name, argument] of moves) {
        await phone.play(name, argument);
        expect(armedRests().length).toBeLessThanOrEqual(1);
        phone.expectInLineIfOnScreen();
      }
      await phone.play("waitNearDeadline", 1000);
      const expected = [...phone.due].filter(([, rest]) => rest);
      expect(phone.alerts().sort()).toEqual(expected.map(([id]) => id).sort());
    }),
  LIMIT_MS,
);

test(
  "with changing permissions and slow or failing calls, things settle on one alert or a warning, and no rest alerts twice",
  () =>
    check(
      sequenceOf([...MEMBERS_MOVES, ...PHONES_MOVES]),
      SEQUENCES * 0.7,
      async (phone, moves) => {
        for (const [name, argument] of moves) await phone.play(name, argument);
        await phone.expectArmedOrWarned();
        await phone.play("settle");
        const alerts = phone.alerts();
        expect(alerts).toEqual([...new Set(alerts)]);
      },
    ),
  LIMIT_MS,
);
