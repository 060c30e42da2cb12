import { createAudioPlayer, type AudioPlayer } from "expo-audio";
import chimeSound from "../../assets/sounds/rest_done.wav";
import type { AlertStyle } from "./alerts/types";
import { enterPlaybackMode } from "./audioMode";
import { haptics } from "./haptics";

let chime: AudioPlayer | undefined;

function loadedChime(): AudioPlayer {
  return (chime ??= createAudioPlayer(chimeSound));
}

/** Called as a rest starts, so that the sound is decoded by the time it ends. */
export function preloadChime(): void {
  try {
    loadedChime();
  } catch {
    // Tried again when the chime is due.
  }
}

async function playChime(): Promise<void> {
  if (!(await enterPlaybackMode())) return;
  await loadedChime().seekTo(0);
  loadedChime().play();
}

/** The alert while the app is on screen. During a voice recording it is the haptic alone. */
export function ringInApp(style: AlertStyle): void {
  haptics.warning();
  // A phone call can hold the audio; the haptic and the screen still tell.
  if (style === "sound") playChime().catch(() => undefined);
}
