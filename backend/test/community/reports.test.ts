import { describe, expect, test } from "vitest";
import { uploadAs } from "../support/media.ts";
import {
  comment,
  commentsOf,
  feedOf,
  invite,
  openCommunity,
  post,
  report,
  taggableBy,
} from "./support.ts";

/** Bruno has a post with a photo, and a comment on it. Three others stand ready to report. */
async function openCase() {
  const { gym, ana, bruno, carla } = await openCommunity();
  const posted = await post(bruno, "Buy my pills", {
    mediaId: (await uploadAs(bruno)).id,
  });
  return {
    gym,
    bruno,
    posted,
    commented: await comment(bruno, posted, "Buy my pills"),
    reporters: [ana, carla, await gym.addMember("Davi")],
    queue: async () => (await gym.admin.call("listReports")).reports,
    resolve: (id, state) => gym.admin.patch(`/staff/reports/${id}`, { state }),
  };
}

describe.each([
  ["post", ({ posted }) => ({ postId: posted.id }), feedOf],
  ["comment", ({ commented }) => ({ commentId: commented.id }), commentsOf],
])("a reported %s", (targetType, pointerOf, listFor) => {
  test("is hidden by three different reporters, and dismissing restores it", async () => {
    const scene = await openCase();
    const { bruno, posted, reporters, queue, resolve } = scene;
    const [ana, carla, davi] = reporters;
    for (const reporter of [ana, ana, ana, carla])
      await report(reporter, pointerOf(scene));
    expect(await listFor(ana, posted)).toHaveLength(1);
    expect(await queue()).toMatchObject([{ hidden: false }]);

    await report(davi, pointerOf(scene), "Harassment");
    expect(await listFor(ana, posted)).toEqual([]);
    expect(await listFor(bruno, posted)).toMatchObject([{ hidden: true }]);
    const cases = await queue();
    expect(cases).toMatchObject([
      {
        targetType,
        memberName: "Bruno Reis",
        text: "Buy my pills",
        hidden: true,
        complaints: [
          { reporterName: "Ana Souza" },
          { reason: "Spam" },
          { reason: "Harassment" },
        ],
      },
    ]);

    await resolve(cases[0].id, "dismissed");
    expect(await queue()).toEqual([]);
    await report(ana, pointerOf(scene));
    expect(await listFor(ana, posted)).toMatchObject([{ hidden: false }]);
  });

  test("stays hidden once staff hide it", async () => {
    const scene = await openCase();
    const { posted, reporters, queue, resolve } = scene;
    await report(reporters[0], pointerOf(scene));
    const [{ id }] = await queue();
    await resolve(id, "actioned");
    await report(reporters[1], pointerOf(scene));

    expect(await queue()).toEqual([]);
    expect((await resolve(id, "dismissed")).status).toBe(404);
    expect(await listFor(reporters[2], posted)).toEqual([]);
  });
});

test("reports sent at the same moment count once for each reporter", async () => {
  const { posted, reporters, queue } = await openCase();
  await Promise.all(
    [...reporters, ...reporters].map((reporter) =>
      report(reporter, { postId: posted.id }),
    ),
  );
  expect((await queue())[0].complaints).toHaveLength(3);
});

test("a hidden post's photo is served to its author, and to staff while they review it", async () => {
  const { gym, bruno, posted, reporters, resolve } = await openCase();
  for (const reporter of reporters)
    await report(reporter, { postId: posted.id });
  const statuses = () =>
    Promise.all(
      [reporters[0], bruno, gym.admin].map(
        async (viewer) => (await viewer.get(posted.photoUrl)).status,
      ),
    );
  expect(await statuses()).toEqual([404, 200, 200]);
  await resolve(posted.id, "actioned");
  expect(await statuses()).toEqual([404, 200, 404]);
});

test("a member is reported from the list or an invitation, and is never hidden", async () => {
  const { bruno, reporters, queue, resolve } = await openCase();
  const [ana, carla, davi] = reporters;
  await report(ana, { inviteId: (await invite(bruno, ana)).id });
  for (const reporter of [carla, davi])
    await report(reporter, { memberId: bruno.id });
  expect(await queue()).toMatchObject([
    { targetType: "user", text: null, hidden: false, complaints: [{}, {}, {}] },
  ]);

  await resolve(bruno.id, "actioned");
  expect(await feedOf(ana)).toHaveLength(1);
  expect(await taggableBy(ana, "bruno")).toEqual(["Bruno Reis"]);
});

test("nothing stays hidden without a case in the queue when its reporters leave", async () => {
  const { gym, posted, reporters, queue } = await openCase();
  for (const reporter of reporters)
    await report(reporter, { postId: posted.id });
  for (const reporter of reporters)
    await reporter.delete("/me", { confirmation: "DELETE" });
  expect(await queue()).toEqual([]);
  expect(await feedOf(gym.admin)).toHaveLength(1);
});

test("deleting a post closes its case", async () => {
  const { bruno, posted, reporters, queue } = await openCase();
  await report(reporters[0], { postId: posted.id });
  await bruno.delete(`/posts/${posted.id}`);
  expect(await queue()).toEqual([]);
});
