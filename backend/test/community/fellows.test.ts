import { DAY_MS, HOUR_MS, toInstant } from "@gym-check/common";
import { describe, expect, test } from "vitest";
import { setNow } from "../support/gym.ts";
import {
  addCrowd,
  block,
  feedOf,
  inboxOf,
  invite,
  invitesOf,
  NOW,
  openCommunity,
  taggableBy,
  TOMORROW,
  trainingFor,
} from "./support.ts";

describe("the tag and invite list", () => {
  test("Acceptance check 6: it shows the full name of a member who goes by a nickname", async () => {
    const { ana, bruno } = await openCommunity();
    expect((await ana.call("listTaggableMembers")).members[0]).toEqual({
      id: bruno.id,
      name: "Bruno Reis",
    });
    expect(await taggableBy(ana, "Tank")).toEqual([]);
  });

  test("Acceptance check 7: a member with tags off does not appear", async () => {
    const { ana, bruno } = await openCommunity();
    expect(await taggableBy(ana, "bruno")).toEqual(["Bruno Reis"]);
    await bruno.patch("/me", { allowTags: false });
    expect(await taggableBy(ana, "bruno")).toEqual([]);
    expect(await taggableBy(ana)).toEqual(["Carla Mendes"]);
  });

  test("search ignores case, accents and word order, and has no wildcards", async () => {
    const { gym, ana } = await openCommunity();
    await gym.addMember("João", { lastName: "Araújo" });
    expect(await taggableBy(ana, "ARAUJO joão")).toEqual(["João Araújo"]);
    for (const search of ["%", "_", "!", "\\", "example.com"])
      expect(await taggableBy(ana, search)).toEqual([]);
  });

  test("whoever is not listed is refused on writes, always in the same words", async () => {
    const { gym, ana, bruno, carla } = await openCommunity();
    const [listed, deactivated, blocked] = await addCrowd(gym, 3);
    const { user: invited } = await gym.admin.call("createMember", {
      body: { firstName: "New", lastName: "Comer", email: "new@example.com" },
    });
    await gym.admin.call("updateMember", {
      params: deactivated,
      body: { status: "deactivated" },
    });
    await bruno.patch("/me", { allowTags: false });
    await block(carla, { memberId: ana.id });
    await block(ana, { memberId: blocked.id });
    expect(await taggableBy(ana)).toEqual(["Crowd 000"]);

    for (const { id } of [
      ana,
      bruno,
      carla,
      blocked,
      deactivated,
      invited,
      gym.admin,
      { id: crypto.randomUUID() },
    ]) {
      const refusal = {
        status: 403,
        body: {
          code: "member_unavailable",
          message: "Someone you chose cannot be tagged or invited",
        },
      };
      expect(
        await ana.post("/posts", { text: "Hi", taggedIds: [listed.id, id] }),
      ).toMatchObject(refusal);
      expect(
        await ana.post("/invites", { toIds: [listed.id, id], at: TOMORROW }),
      ).toMatchObject(refusal);
    }
    expect([await feedOf(ana), await invitesOf(ana)]).toEqual([[], []]);
  });
});

describe("invitations", () => {
  const answer = (member, { id }, state) =>
    member.put(`/invites/${id}/answer`, { state });

  test("each recipient answers for themselves, and only the sender sees who was asked", async () => {
    const { ana, bruno, carla } = await openCommunity();
    const sent = await invite(bruno, ana, carla);
    expect(await invitesOf(ana)).toEqual([
      {
        id: sent.id,
        at: TOMORROW,
        fromName: "Tank",
        mine: false,
        state: "pending",
        recipients: [],
      },
    ]);
    expect(await inboxOf(ana)).toMatchObject([
      { title: "Tank invited you to a workout" },
    ]);

    await answer(ana, sent, "accepted");
    await answer(carla, sent, "declined");
    expect((await invitesOf(bruno))[0].recipients).toEqual([
      { name: "Ana Souza", state: "accepted" },
      { name: "Carla Mendes", state: "declined" },
    ]);
  });

  test("an answer can be repeated but not changed, and only by a recipient", async () => {
    const { ana, bruno, carla } = await openCommunity();
    const sent = await invite(bruno, ana);
    const statuses = [];
    for (const [member, state] of [
      [ana, "accepted"],
      [ana, "accepted"],
      [ana, "declined"],
      [bruno, "accepted"],
      [carla, "accepted"],
    ]) {
      statuses.push((await answer(member, sent, state)).status);
    }
    expect(statuses).toEqual([200, 200, 409, 400, 404]);
    expect(await invitesOf(carla)).toEqual([]);
  });

  test("the time is in the next 365 days, and the invitation lapses then", async () => {
    const { ana, bruno } = await openCommunity();
    const statuses = [];
    for (const aheadMs of [0, 1, 365 * DAY_MS, 365 * DAY_MS + 1]) {
      statuses.push(
        (
          await bruno.post("/invites", {
            toIds: [ana.id],
            at: toInstant(NOW + aheadMs),
          })
        ).status,
      );
    }
    expect(statuses).toEqual([400, 200, 200, 400]);

    const [soon, late] = await invitesOf(ana);
    setNow(NOW + 1);
    expect(await invitesOf(ana)).toEqual([late]);
    expect((await answer(ana, soon, "accepted")).status).toBe(404);
  });

  test("there are 1 to 10 recipients", async () => {
    const { gym, ana } = await openCommunity();
    const crowd = await addCrowd(gym, 11);
    expect((await invite(ana, ...crowd.slice(1))).recipients).toHaveLength(10);
    await expect(invite(ana, ...crowd)).rejects.toThrow("at most 10");
    await expect(invite(ana)).rejects.toThrow("at least one");
  });
});

describe("Training now", () => {
  test("it lists chosen names for two hours after a check-in", async () => {
    const { gym, ana, bruno, carla } = await openCommunity();
    await gym.checkIn(bruno);
    setNow(NOW + HOUR_MS);
    await gym.checkIn(carla);

    setNow(NOW + 2 * HOUR_MS - 1);
    expect(await ana.call("getTrainingNow")).toEqual({
      members: [{ name: "Carla Mendes" }, { name: "Tank" }],
    });
    expect(await trainingFor(gym.admin)).toEqual([
      "Carla Mendes",
      "Bruno Reis",
    ]);
    setNow(NOW + 2 * HOUR_MS);
    expect(await trainingFor(ana)).toEqual(["Carla Mendes"]);
  });

  test("hidden and deactivated members are absent", async () => {
    const { gym, ana, bruno, carla } = await openCommunity();
    for (const member of [ana, bruno, carla]) await gym.checkIn(member);
    await bruno.patch("/me", { displayMode: "hidden" });
    await gym.admin.patch(`/admin/members/${carla.id}`, {
      status: "deactivated",
    });
    expect(await trainingFor(ana)).toEqual(["Ana"]);
  });

  test("it stops at the 200 latest", async () => {
    const { gym, ana } = await openCommunity();
    await addCrowd(gym, 200);
    await gym.ctx.db.write((tx) =>
      tx
        .updateTable("account")
        .set({ lastCheckInAt: NOW - 1 })
        .where("firstName", "=", "Crowd")
        .execute(),
    );
    expect(await trainingFor(ana)).toHaveLength(200);
    await gym.checkIn(ana);
    const names = await trainingFor(ana);
    expect([names.length, names[0]]).toEqual([200, "Ana"]);
  });
});

test("joining the staff does not put a real name on what a member posted under another", async () => {
  const { gym, ana, bruno, carla } = await openCommunity();
  await carla.patch("/me", { displayMode: "hidden" });
  for (const member of [carla, bruno]) {
    await member.post("/posts", { text: "Leg day" });
    await gym.admin.patch(`/admin/members/${member.id}`, {
      role: "instructor",
    });
  }
  expect((await ana.call("listPosts")).posts).toMatchObject([
    { authorName: "Tank", byStaff: true },
    { authorName: "Gym member", byStaff: true },
  ]);
});

test("a nickname is one visible line, in any script", async () => {
  const { ana } = await openCommunity();
  const statusOf = async (nickname) =>
    (await ana.patch("/me", { nickname })).status;
  for (const nickname of ["\u200b\u200b", "a\nb", "\u202eTank"])
    expect(await statusOf(nickname)).toBe(400);
  for (const nickname of ["🏋️‍♀️", "مريم", "<b>Tank</b>"])
    expect(await statusOf(nickname)).toBe(200);
});
