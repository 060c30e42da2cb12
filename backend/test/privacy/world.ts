import { randomUUID } from "node:crypto";
import {
  block,
  comment,
  invite,
  NOW,
  post,
  report,
} from "../community/support.ts";
import { openGym, setNow } from "../support/gym.ts";
import { audioClip, phonePhoto, uploadAs } from "../support/media.ts";
import { connectAs } from "../support/socket.ts";
import { aSet, hoursFromNow, SQUAT } from "../training/support.ts";

/** Zelda's details and words, each odd enough to search for. */
export const ZELDA = {
  firstName: "Zeldina",
  lastName: "Quixote",
  email: "zq.private@example.org",
  birthDate: "1987-11-23",
  externalId: "member-77031",
  nickname: "Nightowl",
  post: "Post about kumquats",
  comment: "Comment about persimmons",
  report: "Complaint about rambutans",
  message: "Message about a sore tendon",
  reply: "Reply about physiotherapy",
  assessment: "Notes on scoliosis",
  sheet: "Rehabilitation plan",
};

export const A_SHEET = { name: "Plan", exercises: [SQUAT] };
export const A_CHALLENGE = {
  title: "Show up",
  metric: "checkins",
  target: 1,
  startsAt: "2027-03-01",
  endsAt: "2027-03-31",
  bonus: 50,
};

export const aWorkout = (sheetId) => ({
  sheetId,
  startedAt: hoursFromNow(-1),
  sets: [aSet()],
});

async function enrolZelda(gym) {
  const { firstName, lastName, email, birthDate, externalId, nickname } = ZELDA;
  const key = await gym.admin.call("createKey", {
    body: { kind: "integration", name: "Billing" },
  });
  const system = gym.as(key.secret);
  await system.call("putManagedMember", {
    params: { externalId },
    body: { firstName, lastName, email },
  });
  const { inviteCode } = await system.call("issueFirstInviteCode", {
    params: { externalId },
  });
  const { token } = await gym.anonymous.call("signIn", {
    body: { email, inviteCode },
  });
  await gym.as(token).call("activate", {
    body: { confirmsAdult: true, birthDate, password: gym.admin.password },
  });
  const zelda = await gym.signIn(email);
  await zelda.call("updateMe", {
    body: { displayMode: "nickname", nickname, assessmentConsent: true },
  });
  return { zelda, key, system };
}

/** A gym in which Zelda, who goes by a nickname, has used every part of the app and has blocked one member. */
export async function openWorld(options = {}) {
  const gym = await openGym({ now: "2027-02-20T15:00:00Z", ...options });
  const origin = await gym.listen();
  const { zelda, key, system } = await enrolZelda(gym);
  const other = await gym.addMember("Otto");
  const blocked = await gym.addMember("Boris");
  const friend = await gym.addMember("Frida");
  const instructor = await gym.addInstructor();
  const params = { id: zelda.id };
  // February's only check-in wins her a medal.
  await gym.checkIn(zelda);

  setNow(NOW);
  const challenge = await instructor.call("createChallenge", {
    body: A_CHALLENGE,
  });
  const event = await instructor.call("createEvent", {
    body: { title: "Open day", at: hoursFromNow(0.25), points: 5 },
  });
  const sheet = await instructor.call("createSheet", {
    params,
    body: { ...A_SHEET, name: ZELDA.sheet },
  });
  await instructor.call("createAssessment", {
    params,
    body: { date: "2027-03-01", bodyWeightKg: 61.5, notes: ZELDA.assessment },
  });
  const [entry] = (await gym.checkIn(zelda)).body.awards;
  await zelda.call("attendEvent", { params: event, body: {} });
  const [finished, open] = [{ id: randomUUID() }, { id: randomUUID() }];
  await zelda.call("finishSession", {
    params: finished,
    body: { ...aWorkout(sheet.id), finishedAt: hoursFromNow(0) },
  });
  await zelda.call("saveSession", { body: { ...open, ...aWorkout(sheet.id) } });

  const photo = await uploadAs(zelda, await phonePhoto());
  const posted = await post(zelda, ZELDA.post, {
    mediaId: photo.id,
    taggedIds: [friend.id],
  });
  const friendsPost = await post(friend, "Hello", { taggedIds: [zelda.id] });
  const commented = await comment(zelda, friendsPost, ZELDA.comment);
  await comment(friend, posted);
  const invited = await invite(zelda, friend);
  await invite(friend, zelda, other);
  await report(zelda, { postId: friendsPost.id }, ZELDA.report);
  await report(friend, { postId: posted.id });
  await block(zelda, { memberId: blocked.id });
  const [blockade] = (await zelda.call("listBlocks")).blocks;

  const socket = await connectAs(origin, zelda);
  const desk = await connectAs(origin, instructor);
  const clip = await uploadAs(zelda, await audioClip());
  const answerClip = await uploadAs(instructor, await audioClip());
  await socket.say(zelda.id, ZELDA.message);
  await socket.say(zelda.id, { mediaId: clip.id });
  await desk.say(zelda.id, ZELDA.reply);
  await desk.say(zelda.id, { mediaId: answerClip.id });
  await desk.close();
  await zelda.call("markNotificationsRead", { body: { upToId: 1 } });
  const draft = await uploadAs(zelda, await audioClip());

  return {
    gym,
    origin,
    socket,
    key,
    system,
    zelda,
    other,
    blocked,
    friend,
    instructor,
    challenge,
    event,
    sheet,
    entry,
    finished,
    open,
    posted,
    friendsPost,
    commented,
    invited,
    blockade,
    photo,
    clip,
    answerClip,
    draft,
  };
}

/** Those of `secrets` that occur in some text or bytes, in any case. */
export function findIn(haystack, secrets) {
  const text = haystack.toString("latin1").toLowerCase();
  return secrets.filter((secret) => text.includes(secret.toLowerCase()));
}
