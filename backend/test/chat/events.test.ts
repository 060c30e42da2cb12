import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from "@gym-check/common";
import { expect, test } from "vitest";
import { setNow } from "../support/gym.ts";
import { inboxOf, NOW, openChatGym, titlesOf } from "./support.ts";

const plan = (staff, changes = {}) =>
  staff.call("createEvent", {
    body: { title: "Clinic", at: toInstant(NOW), points: 30, ...changes },
  });
const attend = (member, event, body = {}) =>
  member.post(`/events/${event.id}/attend`, body);

test("attending pays once, is not a check-in, and shows to staff", async () => {
  const { ana, bia, ivo, checkIn } = await openChatGym();
  const event = await plan(ivo);
  const replies = await Promise.all([
    attend(ana, event),
    attend(ana, event),
    attend(ana, event),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(
    replies.find(({ status }) => status === 200).body.awards,
  ).toMatchObject([{ reason: "event", amount: 30, day: "2027-03-12" }]);
  expect((await checkIn(ana)).status).toBe(200);
  expect((await ana.get("/points")).body.total).toBe(40);
  expect((await ana.call("listEvents")).events).toMatchObject([
    { attended: true },
  ]);
  expect((await bia.call("listEvents")).events).toEqual([
    { ...event, attendeeCount: 1 },
  ]);
  expect((await ivo.get(`/staff/events/${event.id}`)).body.attendees).toEqual([
    {
      memberId: ana.id,
      name: "Ana Souza",
      at: toInstant(NOW),
      distanceM: null,
    },
  ]);
  expect((await attend(ivo, event)).status).toBe(403);
});

test("it opens 30 minutes before and closes 3 hours after, to the millisecond", async () => {
  const { ana, bia, ivo } = await openChatGym();
  const startMs = NOW + DAY_MS;
  const event = await plan(ivo, { at: toInstant(startMs) });
  const listed = async (period) =>
    (await ana.call("listEvents", { query: { period } })).events.length;
  setNow(startMs - 30 * MINUTE_MS - 1);
  expect((await attend(ana, event)).body.code).toBe("event_not_open");
  setNow(startMs - 30 * MINUTE_MS);
  expect((await attend(ana, event)).status).toBe(200);
  setNow(startMs + 3 * HOUR_MS + 1);
  expect((await attend(bia, event)).body.code).toBe("event_over");
  expect([await listed("upcoming"), await listed("past")]).toEqual([0, 1]);
  setNow(startMs + 3 * HOUR_MS);
  expect((await attend(bia, event)).status).toBe(200);
  expect([await listed("upcoming"), await listed("past")]).toEqual([1, 0]);
});

test("location counts only while the gym requires it", async () => {
  const { ana, bia, ivo, admin } = await openChatGym();
  const event = await plan(ivo);
  await attend(bia, event, { distanceM: 5000 });
  await admin.call("updateGym", {
    body: { lat: 1, lng: 1, requireLocation: true },
  });
  expect((await attend(ana, event)).body.code).toBe("location_required");
  expect((await attend(ana, event, { distanceM: 301 })).body.message).toBe(
    "Too far from the gym",
  );
  expect(
    (await attend(ana, event, { distanceM: 1, lat: 1, lng: 1 })).status,
  ).toBe(400);
  expect((await attend(ana, event, { distanceM: 300 })).status).toBe(200);
  expect(
    (await ivo.get(`/staff/events/${event.id}`)).body.attendees,
  ).toMatchObject([
    { name: "Ana Souza", distanceM: 300 },
    { name: "Bia Reis", distanceM: null },
  ]);
});

test("points default to 0 and go up to 100; the start is neither over nor years away", async () => {
  const { ana, ivo } = await openChatGym();
  const free = await plan(ivo, { points: undefined });
  expect((await attend(ana, free)).body.awards).toEqual([]);
  expect((await attend(ana, free)).body.code).toBe("already_attended");
  const status = async (changes) =>
    (
      await ivo.post("/staff/events", {
        title: "T",
        at: toInstant(NOW),
        ...changes,
      })
    ).status;
  for (const [inside, outside] of [
    [{ points: 100 }, { points: 101 }],
    [{ points: 0 }, { points: -1 }],
    [{ title: "t".repeat(80) }, { title: "t".repeat(81) }],
    [
      { at: toInstant(NOW - 3 * HOUR_MS) },
      { at: toInstant(NOW - 3 * HOUR_MS - 1) },
    ],
    [
      { at: toInstant(NOW + 730 * DAY_MS) },
      { at: toInstant(NOW + 730 * DAY_MS + 1) },
    ],
  ]) {
    expect([await status(inside), await status(outside)]).toEqual([200, 400]);
  }
});

test("members are told of a new, moved or cancelled event, on the gym's clock", async () => {
  const { ana, ivo } = await openChatGym();
  const event = await plan(ivo, { at: "2027-03-14T01:30:00Z" });
  expect((await inboxOf(ana)).notifications).toMatchObject([
    {
      category: "events",
      title: "New event: Clinic",
      body: expect.stringMatching(/Saturday,? 13 March at 22:30/),
    },
  ]);
  const moved = await ivo.patch(`/staff/events/${event.id}`, {
    at: "2027-03-15T12:00:00Z",
  });
  expect(moved.body).toMatchObject({ title: "Clinic", points: 30 });
  expect(await titlesOf(ana)).toEqual(["New time: Clinic"]);
  await ivo.delete(`/staff/events/${event.id}`);
  expect(await titlesOf(ana)).toEqual(["Cancelled: Clinic"]);
  expect((await attend(ana, event)).status).toBe(404);
});

test("once attended, an event changes only its title", async () => {
  const { ana, ivo } = await openChatGym();
  const event = await plan(ivo);
  const url = `/staff/events/${event.id}`;
  await attend(ana, event);
  expect((await ivo.patch(url, { points: 31 })).status).toBe(409);
  expect((await ivo.patch(url, { at: toInstant(NOW + 1) })).status).toBe(409);
  expect((await ivo.delete(url)).status).toBe(409);
  expect(
    (await ivo.patch(url, { title: "Squat clinic", at: event.at, points: 30 }))
      .body.title,
  ).toBe("Squat clinic");
});

test("upcoming events page soonest first and past ones latest first, ties included", async () => {
  const { ana, ivo } = await openChatGym();
  for (let n = 0; n < 52; n++)
    await plan(ivo, { at: toInstant(NOW + Math.floor(n / 4) * HOUR_MS) });
  async function all(period) {
    const first = await ana.call("listEvents", { query: { period } });
    const second = await ana.call("listEvents", {
      query: { period, cursor: first.next },
    });
    return [...first.events, ...second.events];
  }
  const upcoming = await all("upcoming");
  expect(new Set(upcoming.map(({ id }) => id)).size).toBe(52);
  expect(upcoming.map(({ at }) => at)).toEqual(
    upcoming.map(({ at }) => at).sort(),
  );
  setNow(NOW + DAY_MS);
  expect(await all("past")).toEqual(upcoming.toReversed());
});
