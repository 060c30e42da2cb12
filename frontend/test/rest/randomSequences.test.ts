import * as fc from "fast-check";
import { openGym } from "../support/gym";
import { stopTheClock } from "../support/phone/time";
import { armedRests, isAndroid } from "./alerts";
import { openPhone } from "./playedPhone";

const SEED = Number(process.env.REST_SEED ?? 20_270_106) + Number(isAndroid);
/** Half run under each of the two presets, from different seeds. */
const SEQUENCES = Number(process.env.REST_SEQUENCES ?? 10_000) / 2;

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
