import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  setNotificationChannelAsync,
  type NotificationChannelInput,
} from "expo-notifications";
import type { AlertStyle } from "./types";

export const CHIME_FILE = "rest_done.wav";
export const VIBRATION_PATTERN_MS = [0, 400, 200, 400, 200, 400];

// Android fixes a channel's sound, vibration and importance when it is created,
// so a change to any of them needs a new version in the id.
export const REST_CHANNEL_IDS: Record<AlertStyle, string> = {
  sound: "rest-sound-v1",
  vibration: "rest-vibration-v1",
};
export const REMINDER_CHANNEL_ID = "workout-reminder-v1";

const URGENT = {
  importance: AndroidImportance.HIGH,
  lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  enableVibrate: true,
  vibrationPattern: VIBRATION_PATTERN_MS,
  showBadge: false,
};

const CHANNELS: Record<string, NotificationChannelInput> = {
  [REST_CHANNEL_IDS.sound]: {
    ...URGENT,
    name: "Rest over, with sound",
    sound: CHIME_FILE,
    // Alarm usage would ring from the loudspeaker even with headphones on.
    audioAttributes: {
      usage: AndroidAudioUsage.NOTIFICATION,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
  },
  [REST_CHANNEL_IDS.vibration]: {
    ...URGENT,
    name: "Rest over, vibration only",
    sound: null,
  },
  [REMINDER_CHANNEL_ID]: { ...URGENT, name: "Workout still open" },
};

export async function createChannels(): Promise<void> {
  await Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) =>
      setNotificationChannelAsync(id, channel),
    ),
  );
}
