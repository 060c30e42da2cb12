import { expect, test } from "vitest";
import {
  block,
  comment,
  commentsOf,
  feedOf,
  inboxOf,
  invite,
  invitesOf,
  openCommunity,
  post,
  taggableBy,
  trainingFor,
} from "./support.ts";

const blocksOf = async (member) => (await member.call("listBlocks")).blocks;

test("Acceptance check 8: A does not see a blocked member's post, and B cannot invite A", async () => {
  const { ana, bruno, carla } = await openCommunity();
  await block(ana, { memberId: bruno.id });
  await post(bruno);
  expect(await feedOf(ana)).toEqual([]);
  expect(await feedOf(carla)).toHaveLength(1);
  await expect(invite(bruno, ana)).rejects.toThrow("member_unavailable");
  await expect(invite(ana, bruno)).rejects.toThrow("member_unavailable");
});

test("posts, comments, tags and presence are hidden both ways, until the blocker unblocks", async () => {
  const { gym, ana, bruno, carla } = await openCommunity();
  const shared = await post(carla, "Shared", { taggedIds: [ana.id, bruno.id] });
  const own = new Map();
  for (const member of [ana, bruno]) {
    own.set(member, await post(member));
    await comment(member, shared);
    await gym.checkIn(member);
  }
  await block(ana, { postId: own.get(bruno).id });

  for (const [viewer, other, name] of [
    [ana, bruno, "Ana"],
    [bruno, ana, "Tank"],
  ]) {
    expect(await feedOf(viewer)).toMatchObject([
      { authorName: name },
      { text: "Shared", commentCount: 1, taggedNames: [name] },
    ]);
    expect(await commentsOf(viewer, shared)).toMatchObject([
      { authorName: name },
    ]);
    expect(await trainingFor(viewer)).toEqual([name]);
    expect(await taggableBy(viewer)).toEqual(["Carla Mendes"]);
    const url = `/posts/${own.get(other).id}`;
    for (const reply of [
      await viewer.get(url),
      await viewer.get(`${url}/comments`),
      await viewer.post(`${url}/comments`, { text: "Hi" }),
    ]) {
      expect(reply).toMatchObject({
        status: 404,
        body: { message: "Post not found" },
      });
    }
  }
  expect(await feedOf(carla)).toHaveLength(3);

  const [{ id }] = await blocksOf(ana);
  expect(await blocksOf(bruno)).toEqual([]);
  expect((await bruno.delete(`/blocks/${id}`)).status).toBe(404);
  await ana.delete(`/blocks/${id}`);
  expect(await feedOf(bruno)).toHaveLength(3);
  expect(await trainingFor(ana)).toHaveLength(2);
});

test("a block ends tags, pending invitations and notifications between the two for good", async () => {
  const { ana, bruno, carla } = await openCommunity();
  await post(ana, "From Ana", { taggedIds: [bruno.id] });
  await post(bruno, "From Bruno", { taggedIds: [ana.id, carla.id] });
  await invite(ana, bruno);
  const received = await invite(bruno, ana, carla);
  await block(ana, { inviteId: received.id });

  expect([await inboxOf(ana), await inboxOf(bruno)]).toEqual([[], []]);
  expect(await inboxOf(carla)).toHaveLength(2);
  expect(await invitesOf(ana)).toMatchObject([{ mine: true }]);
  expect(await invitesOf(bruno)).toMatchObject([
    { recipients: [{ state: "declined" }, { state: "pending" }] },
  ]);

  await ana.delete(`/blocks/${(await blocksOf(ana))[0].id}`);
  expect((await feedOf(carla)).map((item) => item.taggedNames)).toEqual([
    ["Carla Mendes"],
    [],
  ]);
  expect(
    (await ana.put(`/invites/${received.id}/answer`, { state: "accepted" }))
      .status,
  ).toBe(409);
});

test("the blocked list keeps the name that was shown, and no id of the member", async () => {
  const { ana, bruno, carla } = await openCommunity();
  const { id: commentId } = await comment(bruno, await post(carla));
  await block(ana, { commentId });
  await block(ana, { commentId });
  await block(carla, { memberId: bruno.id });
  await bruno.patch("/me", { displayMode: "first" });

  const blocks = await blocksOf(ana);
  expect(blocks).toMatchObject([{ name: "Tank" }]);
  expect(JSON.stringify(blocks)).not.toContain(bruno.id);
  expect(await blocksOf(carla)).toMatchObject([{ name: "Bruno Reis" }]);
});

test("an id kept from an old list cannot unmask a member who has since turned tags off", async () => {
  const { ana, bruno } = await openCommunity();
  await post(bruno);
  await bruno.patch("/me", { allowTags: false });
  expect((await ana.post("/blocks", { memberId: bruno.id })).status).toBe(404);
  expect(await feedOf(ana)).toHaveLength(1);
});

test("staff cannot be blocked, nor stay blocked once promoted", async () => {
  const { gym, ana, bruno } = await openCommunity();
  const { id: postId } = await post(gym.admin);
  expect((await ana.post("/blocks", { postId })).body.code).toBe(
    "staff_not_blockable",
  );

  await block(ana, { postId: (await post(bruno)).id });
  await gym.admin.patch(`/admin/members/${bruno.id}`, { role: "instructor" });
  expect(await feedOf(ana)).toHaveLength(2);
});

test("a block points at exactly one thing, of someone else, that the blocker was shown", async () => {
  const { ana, bruno, carla } = await openCommunity();
  const { id: postId } = await post(ana);
  const { id: inviteId } = await invite(bruno, carla);
  const statuses = [];
  for (const pointer of [
    {},
    { postId, memberId: bruno.id },
    { postId },
    { memberId: ana.id },
    { inviteId },
    { commentId: postId },
  ]) {
    statuses.push((await ana.post("/blocks", pointer)).status);
  }
  expect(statuses).toEqual([400, 400, 400, 400, 404, 404]);
  expect(await blocksOf(ana)).toEqual([]);
});
