import { execFileSync } from "node:child_process";
import { existsSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { useMemo, useState, useSyncExternalStore } from "react";
import { audio } from "./audio";

// In a process of its own, as the encoder is an ES module that Jest does not load.
function writeThreeSeconds(path) {
  const script = `const { audioClip } = await import(process.argv[1]);
    (await import("node:fs")).writeFileSync(process.argv[2], await audioClip(3));`;
  const encoder = join(__dirname, "../../../../backend/test/support/media.ts");
  execFileSync(process.execPath, [
    "--input-type=module",
    "-e",
    script,
    encoder,
    path,
  ]);
}

/** The phone's microphone, its permission, and the speaker that plays clips. */
export const microphone = {
  permission: "undetermined",
  answersPrompt: "granted",
  prompts: 0,
  isRecording: false,
  files: [],
  /** Each clip played, as `{source, finish}`. */
  played: [],
  reset() {
    for (const path of microphone.files) rmSync(path, { force: true });
    Object.assign(microphone, {
      permission: "undetermined",
      answersPrompt: "granted",
      prompts: 0,
      isRecording: false,
      files: [],
      played: [],
    });
  },
};

const permission = () => ({
  status: microphone.permission,
  granted: microphone.permission === "granted",
});

function createRecorder() {
  return {
    uri: null,
    async prepareToRecordAsync() {
      if (!audio.mode?.allowsRecording)
        throw new Error("Recording is not allowed in this audio mode");
    },
    record() {
      microphone.isRecording = true;
    },
    async stop() {
      if (!microphone.isRecording) throw new Error("Nothing is being recorded");
      microphone.isRecording = false;
      const path = join(tmpdir(), `gym-check-${crypto.randomUUID()}.m4a`);
      writeThreeSeconds(path);
      microphone.files.push(path);
      this.uri = `file://${path}`;
    },
  };
}

function createSound(source) {
  const listeners = new Set();
  const sound = {
    status: { currentTime: 0, didJustFinish: false, error: null },
    subscribe: (listener) => (
      listeners.add(listener),
      () => listeners.delete(listener)
    ),
    play: () => void microphone.played.push({ source, finish }),
  };
  function finish() {
    sound.status = { ...sound.status, didJustFinish: true };
    for (const listener of listeners) listener();
  }
  return sound;
}

export const expoAudioClips = {
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: async () => permission(),
  async requestRecordingPermissionsAsync() {
    if (microphone.permission === "undetermined") {
      microphone.prompts += 1;
      microphone.permission = microphone.answersPrompt;
    }
    return permission();
  },
  useAudioRecorder: () => useState(createRecorder)[0],
  useAudioPlayer: (source) => useMemo(() => createSound(source), [source]),
  useAudioPlayerStatus: (sound) =>
    useSyncExternalStore(sound.subscribe, () => sound.status),
};

export const expoFileSystem = {
  File: class {
    constructor(uri) {
      this.path = uri.replace("file://", "");
    }
    get exists() {
      return existsSync(this.path);
    }
    delete() {
      rmSync(this.path);
    }
  },
};
