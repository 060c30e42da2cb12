import { openGym } from "../support/gym.ts";

export const NOW = Date.parse("2027-03-12T15:00:00Z");
export const TOMORROW = "2027-03-13T21:00:00.000Z";

/** Ana goes by her first name, Bruno by a nickname and Carla by her full name. */
export async function openCommunity(options = {}) {
  const gym = await openGym({ now: NOW, ...options });
  return {
    gym,
    ana: await gym.addMember("Ana", { lastName: "Souza" }),
    bruno: await gym.addMember("Bruno", {
      lastName: "Reis",
      displayMode: "nickname",
      nickname: "Tank",
    }),
    carla: await gym.addMember("Carla", {
      lastName: "Mendes",
      displayMode: "full",
    }),
  };
}

export const post = (author, text = "Leg day", extra = {}) =>
  author.call("createPost", { body: { text, ...extra } });

export const comment = (author, { id }, text = "Well done") =>
  author.call("addComment", { params: { id }, body: { text } });

export const invite = (sender, ...members) =>
  sender.call("createInvite", {
    body: { toIds: members.map(({ id }) => id), at: TOMORROW },
  });

export const block = (blocker, pointer) =>
  blocker.call("createBlock", { body: pointer });

export const report = (reporter, pointer, reason = "Spam") =>
  reporter.call("createReport", { body: { ...pointer, reason } });

export const feedOf = async (viewer) => (await viewer.call("listPosts")).posts;

export const commentsOf = async (viewer, { id }) =>
  (await viewer.call("listComments", { params: { id } })).comments;

export const invitesOf = async (viewer) =>
  (await viewer.call("listInvites")).invites;

export const inboxOf = async (viewer) =>
  (await viewer.call("listNotifications")).notifications;

export const taggableBy = async (viewer, search = "") =>
  (await viewer.call("listTaggableMembers", { query: { search } })).members.map(
    ({ name }) => name,
  );

export const trainingFor = async (viewer) =>
  (await viewer.call("getTrainingNow")).members.map(({ name }) => name);

/** Follows `next` to the end, and returns each page's items. */
export async function pagesOf(viewer, route, field, params?) {
  const pages = [];
  let cursor = "";
  do {
    const page = await viewer.call(route, { params, query: { cursor } });
    pages.push(page[field]);
    cursor = page.next;
  } while (cursor);
  return pages;
}

/** Active members made straight in the table, since hashing many passwords is slow. */
export async function addCrowd(gym, count) {
  const rows = Array.from({ length: count }, (_, index) => ({
    id: crypto.randomUUID(),
    role: "member",
    firstName: "Crowd",
    lastName: String(index).padStart(3, "0"),
    searchName: `crowd ${String(index).padStart(3, "0")}`,
    activatedAt: NOW,
    createdAt: NOW,
  }));
  await gym.ctx.db.write((tx) =>
    tx.insertInto("account").values(rows).execute(),
  );
  return rows;
}
