import { existsSync } from "node:fs";
import { screen, waitFor } from "@testing-library/react-native";
import { fill, sees, tap } from "../support/actions";
import { audio } from "../support/phone/audio";
import { microphone } from "../support/phone/microphone";
import { network } from "../support/phone/network";
import { system } from "../support/phone/system";
import { gone, messagesOf, openLive, openTeam } from "./support";

const recordButton = () => screen.getByRole("button", { name: "Record audio" });

async function startRecording() {
  const { ana } = await openTeam();
  await openLive(ana);
  await tap("Record audio");
  await sees(/^Recording/);
  return ana;
}

afterEach(() => jest.restoreAllMocks());

test("Acceptance check 11: with the microphone denied, text works and recording is disabled with the reason", async () => {
  microphone.permission = "denied";
  const { ana } = await openTeam();
  await openLive(ana);
  await sees(/Microphone access is off/);
  expect(recordButton()).toBeDisabled();
  await fill("Message", "Typing instead");
  await tap("Send");
  await sees("Typing instead");

  await tap("Open Settings");
  system.lock({ frozen: false });
  microphone.permission = "granted";
  await new Promise(setImmediate);
  system.unlock();
  await waitFor(() => expect(recordButton()).toBeEnabled());
});

test("the microphone is asked for at the first recording, and a refusal disables the button", async () => {
  microphone.answersPrompt = "denied";
  await openLive((await openTeam()).ana);
  await sees("No messages yet");
  expect(microphone.prompts).toBe(0);
  await tap("Record audio");
  await sees(/Microphone access is off/);
  expect(recordButton()).toBeDisabled();
});

test("a clip survives a failed upload, is sent on retry, and plays with the token", async () => {
  const ana = await startRecording();
  network.intercept = (request, forward) =>
    request.path === "/media" ? Response.json({}, { status: 503 }) : forward();
  await tap("Send audio");
  await sees(/^Not sent yet/);
  network.intercept = undefined;
  await tap("Retry");

  await tap("Play audio, 0:03");
  await waitFor(() => expect(microphone.played).toHaveLength(1));
  const [{ source, finish }] = microphone.played;
  expect((await fetch(source.uri, { headers: source.headers })).status).toBe(
    200,
  );
  expect(audio.mode.allowsRecording).toBe(false);
  finish();
  await screen.findByRole("button", { name: "Play audio, 0:03" });
  expect(await messagesOf(ana)).toHaveLength(1);
  expect(microphone.files.filter(existsSync)).toEqual([]);
});

test("recording stops by itself at two minutes, and waits to be sent", async () => {
  await startRecording();
  const startedAtMs = Date.now();
  const clock = jest.spyOn(Date, "now").mockReturnValue(startedAtMs + 110_000);
  await sees(/^Recording · 1:5\d of 2:00$/);
  clock.mockReturnValue(startedAtMs + 120_000);
  await sees("Not sent yet · 2:00");
  expect(microphone.isRecording).toBe(false);
});

test("locking the phone ends the recording; discarding it sends nothing and keeps typed text", async () => {
  const { ana } = await openTeam();
  await openLive(ana);
  await fill("Message", "Half a thought");
  await tap("Record audio");
  await sees(/^Recording/);
  system.lock({ frozen: false });
  await sees(/^Not sent yet/);
  system.unlock();
  await tap("Discard audio");
  await gone(/^Not sent yet/);
  expect(screen.getByLabelText("Message").props.value).toBe("Half a thought");
  expect([microphone.isRecording, audio.mode.allowsRecording]).toEqual([
    false,
    false,
  ]);
  expect(network.sent("POST", "/media")).toEqual([]);
});
