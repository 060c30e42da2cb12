import { HOUR_MS } from "@gym-check/common";
import Sqlite from "better-sqlite3";
import { expect, test, vi } from "vitest";
import { setNow } from "../support/gym.ts";
import { uploadAs } from "../support/media.ts";
import {
  addCrowd,
  block,
  comment,
  commentsOf,
  feedOf,
  inboxOf,
  invite,
  NOW,
  openCommunity,
  pagesOf,
  post,
  report,
  TOMORROW,
} from "./support.ts";

test("members see the name that each author chose, and staff the real one", async () => {
  const { gym, ana, bruno, carla } = await openCommunity();
  const helena = await gym.addMember("Helena", {
    lastName: "Costa",
    displayMode: "hidden",
  });
  for (const author of [gym.admin, helena, carla, bruno, ana])
    await post(author);
  const names = async (viewer) =>
    (await feedOf(viewer)).map((item) => item.authorName);

  expect(await names(ana)).toEqual([
    "Ana",
    "Tank",
    "Carla Mendes",
    "Gym member",
    "Olga Owner",
  ]);
  expect(await names(gym.admin)).toEqual([
    "Ana Souza",
    "Bruno Reis",
    "Carla Mendes",
    "Helena Costa",
    "Olga Owner",
  ]);
  expect(
    (await feedOf(ana)).map(({ mine, byStaff }) => [mine, byStaff]),
  ).toEqual([
    [true, false],
    [false, false],
    [false, false],
    [false, false],
    [false, true],
  ]);

  await carla.patch("/me", { displayMode: "hidden" });
  expect((await names(ana))[2]).toBe("Gym member");
});

test("tags show the chosen name, notify once, and go when tags are turned off", async () => {
  const { ana, bruno, carla } = await openCommunity();
  const posted = await post(ana, "Together", {
    taggedIds: [bruno.id, carla.id, bruno.id],
  });
  expect(posted.taggedNames).toEqual(["Carla Mendes", "Tank"]);
  expect(await inboxOf(bruno)).toMatchObject([
    { category: "community", title: "Ana tagged you in a post" },
  ]);

  await bruno.patch("/me", { allowTags: false });
  expect((await feedOf(carla))[0].taggedNames).toEqual(["Carla Mendes"]);
});

test("a comment is counted and notifies the post's author, until it is deleted", async () => {
  const { ana, bruno } = await openCommunity();
  const posted = await post(ana);
  await comment(ana, posted, "Note to self");
  const { id } = await comment(bruno, posted, "Strong!");
  expect(await commentsOf(ana, posted)).toMatchObject([
    { authorName: "Tank", text: "Strong!", mine: false },
    { authorName: "Ana", mine: true },
  ]);
  expect((await feedOf(bruno))[0].commentCount).toBe(2);
  expect(await inboxOf(ana)).toMatchObject([
    { title: "Tank commented on your post" },
  ]);

  expect((await ana.delete(`/comments/${id}`)).status).toBe(404);
  expect((await bruno.delete(`/comments/${id}`)).status).toBe(200);
  expect((await feedOf(bruno))[0].commentCount).toBe(1);
  expect(await inboxOf(ana)).toEqual([]);
});

test("only its author deletes a post, and its comments and notifications go with it", async () => {
  const { gym, ana, bruno } = await openCommunity();
  const posted = await post(ana, "Oops", { taggedIds: [bruno.id] });
  await comment(bruno, posted);
  expect((await bruno.delete(`/posts/${posted.id}`)).status).toBe(404);
  expect((await ana.delete(`/posts/${posted.id}`)).status).toBe(200);

  expect([
    await feedOf(bruno),
    await inboxOf(bruno),
    await inboxOf(ana),
  ]).toEqual([[], [], []]);
  expect(
    await gym.ctx.db.read.selectFrom("comment").selectAll().execute(),
  ).toEqual([]);
});

test.each([
  "<script>alert(1)</script>",
  `Robert'); DROP TABLE post;-- "quoted" \\ %_ &amp;`,
  "🏋️‍♀️ 👨‍👩‍👧 done",
  "تمرين رائع \u202eשלום",
  "two\n\nlines",
])("%j comes back as typed", async (text) => {
  const { gym, ana } = await openCommunity();
  const author = await gym.addMember("ليلى", {
    lastName: "O'Neil <b>",
    displayMode: "full",
  });
  const posted = await post(author, text);
  await comment(author, posted, text);
  await report(ana, { postId: posted.id }, text);

  const expected = [{ text, authorName: "ليلى O'Neil <b>" }];
  expect(await feedOf(ana)).toMatchObject(expected);
  expect(await commentsOf(ana, posted)).toMatchObject(expected);
  expect((await gym.admin.call("listReports")).reports).toMatchObject([
    { text, complaints: [{ reason: text }] },
  ]);
});

test("a post has 1 to 1,000 characters, a comment 1 to 500, and a reason 1 to 300", async () => {
  const { ana, bruno } = await openCommunity();
  const { id } = await post(bruno);
  const fields = [
    [1000, (text) => ana.post("/posts", { text })],
    [500, (text) => ana.post(`/posts/${id}/comments`, { text })],
    [300, (reason) => ana.post("/reports", { postId: id, reason })],
  ];
  for (const [max, send] of fields) {
    expect((await send("x")).status).toBe(200);
    expect((await send("x".repeat(max))).status).toBe(200);
    expect((await send("x".repeat(max + 1))).body.message).toContain(
      `at most ${max} characters`,
    );
    expect((await send(" \n")).body.message).toContain("is required");
    expect((await send("a\0b")).status).toBe(400);
  }
});

test("a post tags at most 10 members", async () => {
  const { gym, ana } = await openCommunity();
  const ids = (await addCrowd(gym, 11)).map(({ id }) => id);
  expect(
    (await post(ana, "Ten", { taggedIds: ids.slice(1) })).taggedNames,
  ).toHaveLength(10);
  expect(
    (await ana.post("/posts", { text: "Eleven", taggedIds: ids })).body.message,
  ).toContain("at most 10");
});

test.each([
  ["posts", 60, ({ ana }) => ana.post("/posts", { text: "Hi" })],
  [
    "comments",
    120,
    ({ ana }, id) => ana.post(`/posts/${id}/comments`, { text: "Hi" }),
  ],
  [
    "reports",
    30,
    ({ ana }, postId) => ana.post("/reports", { postId, reason: "Spam" }),
  ],
  [
    "invitations",
    30,
    ({ ana, bruno }) =>
      ana.post("/invites", { toIds: [bruno.id], at: TOMORROW }),
  ],
])("%s are limited to %i an hour", async (_name, max, send) => {
  const people = await openCommunity();
  const { id } = await post(people.bruno);
  for (let count = 0; count < max; count++)
    expect((await send(people, id)).status).toBe(200);
  setNow(NOW + HOUR_MS - 1);
  expect((await send(people, id)).status).toBe(429);
  setNow(NOW + HOUR_MS);
  expect((await send(people, id)).status).toBe(200);
});

test("every list pages by 50, in order, with no gap or repeat", async () => {
  const { gym, ana, bruno } = await openCommunity();
  const texts = Array.from({ length: 51 }, (_, index) => `Number ${index}`);
  const crowd = await addCrowd(gym, 51);
  const first = await post(bruno, texts[0]);
  for (const text of texts.slice(1, 50)) await post(bruno, text);
  expect((await ana.call("listPosts")).next).toBeNull();
  await post(bruno, texts[50]);
  for (const [index, member] of crowd.entries()) {
    setNow(NOW + Math.floor(index / 30) * HOUR_MS);
    await comment(ana, first, texts[index]);
    await invite(bruno, ana);
    await report(ana, { memberId: member.id });
    await block(ana, { memberId: member.id });
  }

  for (const pages of [
    await pagesOf(ana, "listPosts", "posts"),
    await pagesOf(ana, "listComments", "comments", { id: first.id }),
  ]) {
    expect(pages.map((page) => page.length)).toEqual([50, 1]);
    expect(pages.flat().map(({ text }) => text)).toEqual(texts.toReversed());
  }
  const lists = [
    [await pagesOf(ana, "listInvites", "invites"), 51],
    [await pagesOf(ana, "listBlocks", "blocks"), 51],
    [await pagesOf(gym.admin, "listReports", "reports"), 51],
    [await pagesOf(bruno, "listTaggableMembers", "members"), 53],
  ];
  for (const [pages, total] of lists) {
    expect(pages.map((page) => page.length)).toEqual([50, total - 50]);
    expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(total);
  }
  expect((await ana.get("/posts?cursor=nonsense")).body.code).toBe(
    "invalid_cursor",
  );
});

test("a page takes as many queries with 20 entries as with one", async () => {
  const { gym, ana, bruno, carla } = await openCommunity();
  const crowd = await addCrowd(gym, 20);
  const discussed = await post(bruno);
  async function addEntries(member) {
    const posted = await post(bruno, "Hi", {
      mediaId: (await uploadAs(bruno)).id,
      taggedIds: [member.id],
    });
    await comment(carla, posted);
    await comment(carla, discussed);
    await report(carla, { postId: posted.id });
    await invite(ana, member, carla);
  }
  // SQLite runs precompiled queries without Kysely.
  const statement = Object.getPrototypeOf(new Sqlite().prepare("select 1"));
  const queries =
    gym.ctx.db.engine === "sqlite"
      ? vi.spyOn(statement, "all")
      : vi.spyOn(gym.ctx.db.read.getExecutor(), "executeQuery");
  async function countQueries() {
    const counts = [];
    for (const [viewer, url] of [
      [ana, "/posts"],
      [ana, `/posts/${discussed.id}/comments`],
      [ana, "/invites"],
      [gym.admin, "/staff/reports"],
    ]) {
      await viewer.get(url);
      queries.mockClear();
      await viewer.get(url);
      counts.push(queries.mock.calls.length);
    }
    return counts;
  }

  await addEntries(crowd[0]);
  const few = await countQueries();
  for (const member of crowd.slice(1)) await addEntries(member);
  expect(await countQueries()).toEqual(few);
  queries.mockRestore();
  expect(Math.min(...few)).toBeGreaterThan(1);
  expect(Math.max(...few)).toBeLessThanOrEqual(4);
});
