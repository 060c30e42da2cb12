import { Platform } from "react-native";

const IOS_DEFAULTS = { playsInSilentMode: false, allowsRecording: false };

/** The phone's audio session. With no mode set, playing pauses other apps' music. */
export const audio = {
  mode: undefined,
  modeChanges: 0,
  /** Each sound that the app made itself, as `{atMs, mode}`. */
  chimes: [],
  reset() {
    Object.assign(audio, { mode: undefined, modeChanges: 0, chimes: [] });
  },
};

export const expoAudio = {
  // iOS replaces the whole mode, and takes a missing field for false.
  async setAudioModeAsync(changes) {
    const isIos = Platform.OS === "ios";
    const mode = { ...(isIos ? IOS_DEFAULTS : audio.mode), ...changes };
    const needsSound =
      mode.interruptionMode === "duckOthers" || mode.allowsRecording;
    if (isIos && needsSound && !mode.playsInSilentMode) {
      throw new Error("This audio mode cannot be set on iOS");
    }
    audio.mode = mode;
    audio.modeChanges += 1;
  },
  createAudioPlayer: () => ({
    seekTo: async () => {},
    play: () => void audio.chimes.push({ atMs: Date.now(), mode: audio.mode }),
  }),
};
