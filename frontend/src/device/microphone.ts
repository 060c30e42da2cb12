import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from "expo-audio";
import { useMemo } from "react";
import { enterRecordingMode, leaveRecordingMode } from "./audioMode";
import { toClipFile } from "./clipFile";
import type { UploadFile } from "./uploadForm";

// The low preset records AMR on Android, which iPhones and browsers cannot play.
const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
};

export interface Microphone {
  /** Asks for permission if need be; resolves to false if it is refused. */
  start(): Promise<boolean>;
  stop(): Promise<UploadFile>;
}

export async function isMicrophoneDenied(): Promise<boolean> {
  const { status } = await getRecordingPermissionsAsync();
  return status === "denied";
}

export function useMicrophone(): Microphone {
  const recorder = useAudioRecorder(SPEECH);
  return useMemo(
    () => ({
      async start() {
        if (!(await requestRecordingPermissionsAsync()).granted) return false;
        await enterRecordingMode();
        try {
          await recorder.prepareToRecordAsync();
          recorder.record();
          return true;
        } catch (error) {
          await leaveRecordingMode();
          throw error;
        }
      },
      async stop() {
        try {
          await recorder.stop();
        } finally {
          await leaveRecordingMode();
        }
        if (!recorder.uri) throw new Error("The recorder left no file");
        return toClipFile(recorder.uri);
      },
    }),
    [recorder],
  );
}
