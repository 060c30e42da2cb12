import { act, screen, waitFor } from "@testing-library/react-native";
import { DAY_MS } from "@gym-check/common";
import { signOut } from "../../src/store/authThunks";
import { connected, gone, openLive, openTeam, writeAs } from "../chat/support";
import { sees, tap } from "../support/actions";
import { openApp, openStore } from "../support/app";
import { openGym, setServerNow } from "../support/gym";
import { files } from "../support/phone/files";
import { network } from "../support/phone/network";
import { storage } from "../support/phone/storage";
import {
  markDone,
  NOW,
  openTrainingGym,
  openWorkoutTab,
} from "../workout/support";

const erase = (gym, { id }) =>
  gym.admin.call("deleteMember", {
    params: { id },
    body: { confirmation: "DELETE" },
  });
const deactivate = (gym, { id }) =>
  gym.admin.call("updateMember", {
    params: { id },
    body: { status: "deactivated" },
  });
const keptFor = ({ id }) =>
  [...storage.items]
    .filter(([key]) => key.includes(id))
    .map(([, text]) => text)
    .join();

describe("a workout on the phone", () => {
  async function trainOffline() {
    const { gym, ana } = await openTrainingGym();
    const app = await openWorkoutTab({ as: ana });
    await sees("Start workout");
    network.goOffline();
    await tap("Start workout");
    await markDone(1);
    return { gym, ana, app };
  }

  test("leaves with an account that is deleted elsewhere", async () => {
    const { gym, ana } = await trainOffline();
    await erase(gym, ana);
    network.goOnline();
    await sees("Your account was deleted.");
    await waitFor(() => expect(keptFor(ana)).toBe(""));
  });

  test("leaves when the account is deleted after signing out, while another member uses the phone", async () => {
    const { gym, ana, app } = await trainOffline();
    await act(() => app.store.dispatch(signOut()));
    await app.kill();
    const bruno = await gym.addMember("Bruno");
    await openApp({ as: bruno });
    await erase(gym, ana);
    network.goOnline();
    await waitFor(() => expect(keptFor(ana)).toBe(""));
    expect(keptFor(bruno)).toContain("Bruno");
  });

  test.each([
    ["a deactivation", deactivate],
    ["an expired token", () => setServerNow(Date.parse(NOW) + 91 * DAY_MS)],
    ["a server that never knew the account", () => openGym({ now: NOW })],
  ])("stays through %s", async (_name, endToken) => {
    const { gym, ana } = await trainOffline();
    await endToken(gym, ana);
    const answers = [];
    network.intercept = async (request, forward) => {
      const reply = await forward();
      if (request.path === "/auth/erased")
        answers.push(await reply.clone().json());
      return reply;
    };
    network.goOnline();
    await waitFor(() => expect(answers).toContainEqual({ ids: [] }));
    await sees(/You were signed out/);
    expect(keptFor(ana)).toContain("Back squat");
  });
});

test("working files go at launch and at sign-out, and the app's assets stay", async () => {
  const ana = await (await openGym()).addMember();
  function litter() {
    files.putInCache("", "invite-codes.csv");
    for (const folder of [
      "Audio",
      "ExpoAudio",
      "DocumentPicker",
      "ImagePicker",
      "ImageManipulator",
    ])
      files.putInCache(folder, "private");
  }
  files.putInCache("", "ExponentAsset-1.wav");
  litter();
  const { store } = await openStore({ as: ana });
  expect(files.cached()).toEqual(["ExponentAsset-1.wav"]);
  litter();
  store.dispatch(signOut());
  expect(files.cached()).toEqual(["ExponentAsset-1.wav"]);
});

describe("staff stop seeing a deleted member's", () => {
  test.each([true, false])(
    "open thread (connected: %s)",
    async (isConnected) => {
      const gym = await openTeam();
      await writeAs(gym.ana, gym.ana.id, "Knee hurts");
      await openLive(gym.ivo, "ChatThread", { threadId: gym.ana.id });
      await sees("Knee hurts");
      if (!isConnected) network.goOffline();
      await erase(gym, gym.ana);
      if (!isConnected) network.goOnline();
      await sees("This conversation is gone");
      await gone(/Knee hurts|Souza/);
      expect(screen.queryByLabelText("Message")).toBeNull();
    },
  );

  test("open page", async () => {
    const gym = await openTeam();
    await openLive(gym.ivo, "Member", { memberId: gym.ana.id });
    await sees(gym.ana.email);
    await connected();
    await erase(gym, gym.ana);
    await gone(gym.ana.email);
    await sees(/not found/i);
  });
});
