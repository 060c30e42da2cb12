import { TOMORROW } from "../community/support.ts";
import { hoursFromNow } from "../training/support.ts";
import { A_CHALLENGE, A_SHEET, aWorkout, ZELDA } from "./world.ts";

export const CALLERS = ["stranger", "other", "blocked", "instructor"];

// The status that each caller gets, in the order above.
const ANYONE = [200, 200, 200, 200];
const SIGNED_IN = [401, 200, 200, 200];
const MEMBERS = [401, 200, 200, 403];
const STAFF = [401, 403, 403, 200];
const ADMINS = [401, 403, 403, 403];
const KEYS = [401, 401, 401, 401];
const UNLESS_BLOCKED = [401, 200, 404, 200];
const HER_AND_STAFF = [401, 404, 404, 200];
const HER_ALONE = [401, 404, 404, 404];
const HER_ALONE_OF_MEMBERS = [401, 404, 404, 403];
const everyone = (status) => CALLERS.map(() => status);

/**
 * One row for each request: the route's name, who gets what, and an input aimed at
 * Zelda's things. It is stated apart from the contract, so that it can disagree with it.
 */
export function accessTable(world, code) {
  const { zelda, friend, posted, sheet, event, challenge } = world;
  const her = { params: zelda };
  const managed = { params: { externalId: ZELDA.externalId } };
  const person = {
    firstName: "New",
    lastName: "Comer",
    email: "new@example.com",
  };
  const ended = { ...aWorkout(sheet.id), finishedAt: hoursFromNow(0) };
  const password = zelda.password;
  const admin = { ...person, password, birthDate: "1980-01-01" };
  const confirmed = { confirmation: "DELETE" };

  return [
    ["getHealth", ANYONE],
    [
      "setUp",
      everyone(409),
      {
        body: { setupToken: "guess", gymName: "Mine", timeZone: "UTC", admin },
      },
    ],
    [
      "signIn",
      everyone(401),
      { body: { email: ZELDA.email, password: "a wrong guess" } },
    ],
    [
      "activate",
      [401, 409, 409, 409],
      { body: { confirmsAdult: true, birthDate: "1990-01-01", password } },
    ],
    ["pickErasedAccounts", ANYONE, { body: { ids: [zelda.id] } }],
    ["getMe", SIGNED_IN],
    ["updateMe", SIGNED_IN, { body: { displayMode: "full" } }],
    [
      "changePassword",
      SIGNED_IN,
      { body: { currentPassword: password, newPassword: password } },
    ],

    ["getGym", SIGNED_IN],
    ["updateGym", ADMINS, { body: { name: "Mine" } }],
    ["listKeys", ADMINS],
    ["createKey", ADMINS, { body: { kind: "display", name: "Mine" } }],
    ["revokeKey", ADMINS, { params: world.key }],
    ["getCheckInCode", STAFF],
    ["rotateCheckInCode", ADMINS],
    ["getReceptionCode", KEYS],
    ["createCheckIn", MEMBERS, { body: { code, method: "code" } }],

    ["createMember", ADMINS, { body: person }],
    ["updateMember", ADMINS, { ...her, body: { status: "deactivated" } }],
    ["reissueInviteCode", ADMINS, her],
    ["deleteMember", ADMINS, { ...her, body: confirmed }],
    ["importMembers", ADMINS],
    ["issueInviteCodes", ADMINS, { body: {} }],
    ["listManagedMembers", KEYS],
    ["putManagedMember", KEYS, { ...managed, body: person }],
    ["issueFirstInviteCode", KEYS, managed],
    ["listMembers", STAFF],
    ["getMember", STAFF, her],
    ["listMemberCheckIns", STAFF, her],
    ["listMyAssessments", MEMBERS],
    ["listMemberAssessments", STAFF, her],
    [
      "createAssessment",
      STAFF,
      { ...her, body: { date: "2027-03-02", bodyWeightKg: 61 } },
    ],

    ["getActiveSheets", MEMBERS],
    [
      "saveSession",
      HER_ALONE_OF_MEMBERS,
      { body: { ...world.open, ...aWorkout(sheet.id) } },
    ],
    [
      "finishSession",
      HER_ALONE_OF_MEMBERS,
      { params: world.finished, body: ended },
    ],
    [
      "finishSession",
      HER_ALONE_OF_MEMBERS,
      { params: { id: crypto.randomUUID() }, body: ended },
    ],
    [
      "abandonSession",
      HER_ALONE_OF_MEMBERS,
      { params: world.open, body: ended },
    ],
    ["discardSession", HER_ALONE_OF_MEMBERS, { params: world.open }],
    ["listSessions", MEMBERS],
    ["listTrainedDays", MEMBERS, { query: { month: "2027-03" } }],
    ["listTrainedExercises", MEMBERS],
    ["listBestWeights", MEMBERS, { query: { exerciseName: "Back squat" } }],
    ["listMemberSessions", STAFF, her],
    ["listMemberSheets", STAFF, her],
    ["listExerciseNames", STAFF],
    ["reorderSheets", STAFF, { ...her, body: { sheetIds: [sheet.id] } }],
    ["copySheet", STAFF, { params: sheet, body: { memberIds: [friend.id] } }],
    ["updateSheet", STAFF, { params: sheet, body: A_SHEET }],
    ["archiveSheet", STAFF, { params: sheet }],
    ["createSheet", STAFF, { ...her, body: A_SHEET }],

    ["getPoints", MEMBERS],
    ["listEntries", MEMBERS],
    ["getMemberPoints", STAFF, her],
    ["listMemberEntries", STAFF, her],
    [
      "voidEntry",
      ADMINS,
      { params: { entryId: world.entry.id }, body: { reason: "Mistake" } },
    ],
    ["getRanking", SIGNED_IN],
    ["getStaffRanking", STAFF],
    ["listMedals", MEMBERS],
    [
      "markMedalAnnounced",
      HER_ALONE_OF_MEMBERS,
      { params: { month: "2027-02" } },
    ],
    ["listChallenges", MEMBERS],
    ["listStaffChallenges", STAFF],
    ["createChallenge", STAFF, { body: A_CHALLENGE }],
    [
      "updateChallenge",
      STAFF,
      { params: challenge, body: { title: "Turn up" } },
    ],
    ["cancelChallenge", ADMINS, { params: challenge }],

    ["listEvents", SIGNED_IN],
    ["attendEvent", MEMBERS, { params: event, body: {} }],
    ["createEvent", STAFF, { body: { title: "Run", at: TOMORROW } }],
    ["getEvent", STAFF, { params: event }],
    ["updateEvent", STAFF, { params: event, body: { title: "Open evening" } }],
    // Staff are let in, but an event that someone attended stays.
    ["cancelEvent", [401, 403, 403, 409], { params: event }],
    ["listThreads", SIGNED_IN],
    ["listMessages", HER_AND_STAFF, her],
    ["markThreadRead", HER_AND_STAFF, { ...her, body: { seq: 4 } }],
    ["listNotifications", SIGNED_IN],
    ["markNotificationsRead", SIGNED_IN, { body: { upToId: 1000 } }],
    [
      "sendAnnouncement",
      STAFF,
      { body: { category: "gym_news", title: "Hi", body: "All" } },
    ],

    // No file is sent, so 400 means that the caller was let in.
    ["uploadMedia", [401, 400, 400, 400]],
    ["getMedia", UNLESS_BLOCKED, { params: world.photo }],
    ["getMedia", HER_AND_STAFF, { params: world.clip }],
    ["getMedia", HER_AND_STAFF, { params: world.answerClip }],
    ["getMedia", HER_ALONE, { params: world.draft }],
    ["listPosts", SIGNED_IN],
    ["getPost", UNLESS_BLOCKED, { params: posted }],
    ["listComments", UNLESS_BLOCKED, { params: posted }],
    ["listComments", SIGNED_IN, { params: world.friendsPost }],
    ["addComment", UNLESS_BLOCKED, { params: posted, body: { text: "Hi" } }],
    [
      "createPost",
      [401, 200, 403, 200],
      { body: { text: "Hi", taggedIds: [zelda.id] } },
    ],
    ["deletePost", HER_ALONE, { params: posted }],
    ["removeComment", HER_ALONE, { params: world.commented }],
    ["listTaggableMembers", SIGNED_IN],
    ["getTrainingNow", SIGNED_IN],
    ["listInvites", MEMBERS],
    [
      "createInvite",
      [401, 200, 403, 403],
      { body: { toIds: [zelda.id], at: TOMORROW } },
    ],
    [
      "answerInvite",
      HER_ALONE_OF_MEMBERS,
      { params: world.invited, body: { state: "declined" } },
    ],
    [
      "createReport",
      UNLESS_BLOCKED,
      { body: { commentId: world.commented.id, reason: "Spam" } },
    ],
    ["listReports", STAFF],
    ["resolveReport", STAFF, { params: posted, body: { state: "dismissed" } }],
    ["createBlock", [401, 200, 404, 403], { body: { postId: posted.id } }],
    ["listBlocks", MEMBERS],
    ["removeBlock", HER_ALONE_OF_MEMBERS, { params: world.blockade }],

    // Last, since each ends the token that it is sent with.
    ["signOut", SIGNED_IN],
    ["deleteMe", SIGNED_IN, { body: confirmed }],
  ];
}
