import {
  useAudioPlayer,
  useAudioPlayerStatus,
  type AudioSource,
} from "expo-audio";
import { useEffect, useState } from "react";
import { enterPlaybackMode } from "./audioMode";

export interface Playback {
  positionSec: number;
  outcome?: "finished" | "failed" | "recording";
}

/** Plays a clip from the moment its source is known until the caller unmounts. */
export function useClipPlayback(source: AudioSource | undefined): Playback {
  const audio = useAudioPlayer(source ?? null, { updateInterval: 250 });
  const status = useAudioPlayerStatus(audio);
  const [obstacle, setObstacle] = useState<Playback["outcome"]>();
  const hasSource = source !== undefined;

  useEffect(() => {
    if (!hasSource) return undefined;
    let isMounted = true;
    enterPlaybackMode()
      .then((allowed) => {
        if (!allowed) setObstacle("recording");
        else if (isMounted) audio.play();
      })
      .catch(() => setObstacle("failed"));
    return () => {
      isMounted = false;
    };
  }, [audio, hasSource]);

  const ending = status.didJustFinish ? "finished" : undefined;
  return {
    positionSec: status.currentTime,
    outcome: obstacle ?? (hasSource && status.error ? "failed" : ending),
  };
}
