import { openGym } from "../support/gym.ts";
import { connectAs } from "../support/socket.ts";

export const NOW = Date.parse("2027-03-12T15:00:00Z");

/** A listening gym with two members and an instructor. */
export async function openChatGym(options = {}) {
  const gym = await openGym({ now: NOW, ...options });
  const origin = await gym.listen();
  return {
    ...gym,
    origin,
    ana: await gym.addMember("Ana", { lastName: "Souza" }),
    bia: await gym.addMember("Bia", { lastName: "Reis" }),
    ivo: await gym.addInstructor("Ivo", { lastName: "Prado" }),
    connect: (person) => connectAs(origin, person),
  };
}

export const announce = (staff, category, title) =>
  staff.call("sendAnnouncement", {
    body: { category, title, body: "Details" },
  });

export const inboxOf = (person) => person.call("listNotifications");

export const titlesOf = async (person) =>
  (await inboxOf(person)).notifications.map(({ title }) => title);

export const pushedTitles = (socket) =>
  socket.all("notification.new").map(({ notification }) => notification.title);

/** Frames keep their order, so once this push has arrived, anything earlier that was coming has too. */
export async function settle(staff, ...memberSockets) {
  await announce(staff, "gym_news", "Marker");
  for (const socket of memberSockets) {
    await socket.next(
      "notification.new",
      ({ notification }) => notification.title === "Marker",
    );
  }
}
