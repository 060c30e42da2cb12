import { setAudioModeAsync, type AudioMode } from "expo-audio";

// The only caller of setAudioModeAsync. On iOS each call replaces the whole
// mode and a missing field turns false, so every field is always passed. With
// no mode set at all, Android takes exclusive focus and pauses other music.
const PLAYBACK: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: "duckOthers",
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

const RECORDING: AudioMode = {
  ...PLAYBACK,
  allowsRecording: true,
  interruptionMode: "doNotMix",
};

let recording = false;

/**
 * Await before playing anything. Resolves to false, and leaves the mode alone,
 * during a recording, which the playback mode would cut short on iOS.
 */
export async function enterPlaybackMode(): Promise<boolean> {
  if (recording) return false;
  await setAudioModeAsync(PLAYBACK);
  return !recording;
}

/** Await before recording, and pair with `leaveRecordingMode`. */
export async function enterRecordingMode(): Promise<void> {
  recording = true;
  try {
    await setAudioModeAsync(RECORDING);
  } catch (error) {
    recording = false;
    throw error;
  }
}

/** Call once the recorder has stopped, for whatever reason. */
export async function leaveRecordingMode(): Promise<void> {
  recording = false;
  await enterPlaybackMode();
}
