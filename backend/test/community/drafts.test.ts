import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { uploadAs } from "../support/media.ts";
import {
  commentsOf,
  feedOf,
  inboxOf,
  invitesOf,
  openCommunity,
  post,
  TOMORROW,
} from "./support.ts";

test("a repeated post, comment or invitation returns the first, and notifies once", async () => {
  const { ana, bruno } = await openCommunity();
  const draftId = randomUUID();
  const mediaId = (await uploadAs(ana)).id;
  const brunosPost = await post(bruno);
  for (const [route, body] of [
    ["createPost", { text: "Hi", mediaId, taggedIds: [bruno.id] }],
    ["addComment", { text: "Hi" }],
    ["createInvite", { toIds: [bruno.id], at: TOMORROW }],
  ]) {
    const send = () =>
      ana.call(route, { params: brunosPost, body: { ...body, draftId } });
    const [first, second] = await Promise.all([send(), send()]);
    expect(second).toEqual(first);
  }
  expect(await feedOf(bruno)).toHaveLength(2);
  expect(await commentsOf(bruno, brunosPost)).toHaveLength(1);
  expect(await invitesOf(bruno)).toHaveLength(1);
  expect(await inboxOf(bruno)).toHaveLength(3);
});

test("a draft id hides neither an edit nor another author's post, and is never the post's id", async () => {
  const { ana, bruno } = await openCommunity();
  const draftId = bruno.id;
  await post(ana, "First", { draftId });
  await post(ana, "Edited", { draftId });
  await post(bruno, "First", { draftId });
  const feed = await feedOf(ana);
  expect(feed.map(({ text }) => text)).toEqual(["First", "Edited", "First"]);
  expect(feed.map(({ id }) => id)).not.toContain(draftId);
});
