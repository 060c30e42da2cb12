import { DAY_MS, SERVER_TIME_HEADER } from "@gym-check/common";
import * as fc from "fast-check";
import { selectUser } from "../../src/store/authSlice";
import { acceptCredentials, signOut } from "../../src/store/authThunks";
import { appForegrounded } from "../../src/store/connectionSlice";
import {
  abandonWorkout,
  discardWorkout,
  finishWorkout,
  startWorkout,
  toggleSet,
} from "../../src/store/session/actions";
import { setEdited } from "../../src/store/session/events";
import { openStore } from "../support/app";
import { openGym, setServerNow } from "../support/gym";
import { network } from "../support/phone/network";
import { storage } from "../support/phone/storage";
import { addSheet, NOW, SQUAT } from "./support";

const RUNS = Number(process.env.QUEUE_RUNS ?? 20);
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

const realNow = Date.now;
afterEach(() => void (Date.now = realNow));

function setPhoneNow(nowMs) {
  const aheadMs = nowMs - realNow();
  Date.now = () => realNow() + aheadMs;
}

const refusal = (status) => () =>
  Response.json(
    { code: "busy", message: "Busy" },
    { status, headers: { [SERVER_TIME_HEADER]: String(Date.now()) } },
  );

const FAULTS = {
  dropped: () => Promise.reject(new Error("Dropped")),
  replyLost: (forward) => forward().then(FAULTS.dropped),
  replySlow: (forward) =>
    forward().then((reply) => pause(30).then(() => reply)),
  failing: refusal(503),
  throttled: refusal(429),
  wifiPortal: () => new Response("Sign in to the Wi-Fi", { status: 401 }),
};

/** The phone, the gym, and for each member the workouts that ought to exist. */
let world;

const dispatch = (action) => world.app.store.dispatch(action);
const training = () => world.app.store.getState().session;

async function signInAs(member) {
  if (member.isRevoked)
    member.person = await world.gym.signIn(member.person.email);
  member.isRevoked = false;
  world.owners.set(member.person.token, member);
  world.member = member;
  const { token, user } = member.person;
  await dispatch(acceptCredentials({ token, user }));
}

async function revokeToken() {
  world.member.isRevoked = true;
  await world.member.person.attempt("signOut");
}

function openWorkout() {
  const { member } = world;
  if (!member.open) {
    dispatch(startWorkout(member.sheet, []));
    member.open = { id: training().open.id, weights: {} };
    world.owners.set(member.open.id, member);
  }
  expect(training().open.id).toBe(member.open.id);
  return member.open;
}

const ending = (thunk, state?) => async () => {
  const { member } = world;
  if (!member.open) return;
  await dispatch(thunk());
  if (state) member.ended.push({ ...member.open, state });
  member.open = null;
};

const STEPS = {
  toggle(n) {
    const { weights } = openWorkout();
    const set = { exerciseIndex: 0, setIndex: n % SQUAT.sets };
    dispatch(setEdited({ set, field: "weight", text: `${n},5` }));
    dispatch(toggleSet(set));
    if (set.setIndex in weights) delete weights[set.setIndex];
    else weights[set.setIndex] = n + 0.5;
  },
  finish: ending(finishWorkout, "finished"),
  abandon: ending(abandonWorkout, "abandoned"),
  discard: ending(discardWorkout),
  async restart() {
    await world.app.kill();
    world.app = await openStore();
  },
  revokeToken,
  async switchAccount() {
    await revokeToken();
    dispatch(signOut());
    await signInAs(world.members.find((member) => member !== world.member));
  },
  toggleNetwork: () =>
    network.isUp ? network.goOffline() : network.goOnline(),
  async nextDay() {
    // Short of the timeout and of the late-sync limit, which have their own tests.
    if (world.members.some(({ open }) => open) || world.daysPassed === 5)
      return;
    world.daysPassed += 1;
    // A reply that left the server yesterday must not set the phone's clock today.
    await world.app.kill();
    await setServerNow(Date.now() + DAY_MS);
    setPhoneNow(Date.now() + DAY_MS);
    world.app = await openStore();
  },
  async wait() {
    dispatch(appForegrounded());
    await pause(25);
  },
};

const WEIGHTS = { toggle: 8, finish: 4, wait: 5 };
const step = fc.tuple(
  fc.constantFrom(
    ...Object.keys(STEPS).flatMap((name) =>
      Array(WEIGHTS[name] ?? 1).fill(name),
    ),
  ),
  fc.nat(200),
);
const fault = fc.option(fc.constantFrom(...Object.keys(FAULTS)), { freq: 2 });

async function openWorld() {
  storage.reset();
  network.reset();
  setPhoneNow(Date.parse(NOW));
  const gym = await openGym({ now: NOW });
  const members = [];
  for (const name of ["Ana", "Bruno"]) {
    const person = await gym.addMember(name);
    members.push({
      person,
      sheet: await addSheet(gym, person, name, [SQUAT]),
      open: null,
      ended: [],
    });
  }
  world = {
    gym,
    members,
    owners: new Map(),
    daysPassed: 0,
    app: await openStore(),
  };
  await signInAs(members[0]);
}

async function drainAs(member) {
  await world.app.kill();
  world.app = await openStore();
  await signInAs(member);
  await STEPS.finish();
  for (let tries = 0; training().queue.items.length > 0; tries += 1) {
    expect(tries).toBeLessThan(1000);
    await pause(10);
  }
}

async function expectServerToMatch({ person, ended }) {
  const { sessions } = await person.call("listSessions");
  const byId = (a, b) => a.id.localeCompare(b.id);
  const held = sessions.map(({ id, state, sets }) => ({
    id,
    state,
    weights: Object.fromEntries(
      sets.filter((set) => set.done).map((set) => [set.setIndex, set.weightKg]),
    ),
  }));
  expect(held.sort(byId)).toEqual([...ended].sort(byId));

  const scoringDays = new Set(
    sessions
      .filter(
        ({ state, sets }) =>
          state === "finished" && sets.some((set) => set.done),
      )
      .map(({ day }) => day),
  );
  const { entries } = await person.call("listEntries");
  const paidDays = entries
    .filter(({ reason }) => reason === "workout")
    .map(({ day }) => day);
  expect(paidDays.sort()).toEqual([...scoringDays].sort());
}

function expectNothingToCrossAccounts() {
  for (const { path, body, token } of network.requests) {
    const sessionId = body?.id ?? /^\/sessions\/([^/]+)/.exec(path)?.[1];
    if (sessionId)
      expect(world.owners.get(token) === world.owners.get(sessionId)).toBe(
        true,
      );
  }
}

test("through any faults, restarts and changes of account, no set is lost, no point doubled and nothing crosses accounts", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 30, maxLength: 60 }),
      fc.array(fault, { minLength: 10, maxLength: 30 }),
      async (steps, faults) => {
        await openWorld();
        const toCome = [...faults];
        network.intercept = ({ path }, forward) =>
          (path.startsWith("/sessions") && FAULTS[toCome.shift()]?.(forward)) ||
          forward();
        try {
          for (const [name, n] of steps) {
            if (!selectUser(world.app.store.getState()))
              await signInAs(world.member);
            await STEPS[name](n);
            await pause(n % 3);
          }
          toCome.length = 0;
          network.goOnline();
          for (const member of world.members) {
            await drainAs(member);
            await expectServerToMatch(member);
          }
          expectNothingToCrossAccounts();
        } finally {
          await world.app.kill();
        }
      },
    ),
    { seed: 20270310, numRuns: RUNS, endOnFailure: true },
  );
}, 600_000);
