import { MAX_AUDIO_SEC, refusal } from "@gym-check/common";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useUploadMediaMutation } from "../../../api/mediaApi";
import { sendMessage } from "../../../api/sendMessage";
import { isMicrophoneDenied, useMicrophone } from "../../../device/microphone";
import { eraseTemporaryFile } from "../../../device/temporaryFile";
import type { UploadFile } from "../../../device/uploadForm";

const TICK_MS = 250;
const RECORDING_FAILED =
  "The microphone could not record. Try again, or type your message.";

export interface ClipDraft {
  /** `held` is a finished recording that waits to be sent, or sent again. */
  phase: "none" | "starting" | "recording" | "held" | "sending";
  isDenied: boolean;
  lengthSec: number;
  error: unknown;
  record(): void;
  send(): void;
  discard(): void;
}

interface Take {
  messageId: string;
  startedAtMs: number;
  /** Set when the recorder is stopped, so that it is stopped once. */
  file?: Promise<UploadFile>;
  mediaId?: string;
}

/** One audio message, from recording to delivery. Leaving the screen or the app ends the recording and keeps it. */
export function useClipDraft(threadId: string, isWatched: boolean): ClipDraft {
  const microphone = useMicrophone();
  const [upload] = useUploadMediaMutation();
  const take = useRef<Take>(undefined);
  const isMounted = useRef(true);
  const [phase, setPhase] = useState<ClipDraft["phase"]>("none");
  const [isDenied, setDenied] = useState(false);
  const [lengthSec, setLengthSec] = useState(0);
  const [error, setError] = useState<unknown>();

  async function record(): Promise<void> {
    setError(undefined);
    setLengthSec(0);
    setPhase("starting");
    try {
      const started = await microphone.start();
      if (started)
        take.current = { messageId: randomUUID(), startedAtMs: Date.now() };
      if (!isMounted.current) return discard();
      setDenied(!started);
      setPhase(started ? "recording" : "none");
    } catch {
      setError(RECORDING_FAILED);
      setPhase("none");
    }
  }

  function discard(reason?: string): void {
    const current = take.current;
    take.current = undefined;
    // A recording that failed has no file to erase.
    if (current)
      (current.file ??= microphone.stop())
        .then(eraseTemporaryFile)
        .catch(() => undefined);
    setError(reason);
    setPhase("none");
  }

  function stop(current: Take): Promise<UploadFile | void> {
    return (current.file ??= microphone.stop()).catch(() =>
      discard(RECORDING_FAILED),
    );
  }

  async function send(): Promise<void> {
    const current = take.current;
    if (!current) return;
    setError(undefined);
    setPhase("sending");
    const file = await stop(current);
    if (!file) return;
    try {
      current.mediaId ??= (await upload({ file }).unwrap()).id;
      await sendMessage({
        id: current.messageId,
        threadId,
        mediaId: current.mediaId,
      });
      discard();
    } catch (failure) {
      // A clip held for a day outlives its upload, so Retry sends the file again.
      if (refusal.safeParse(failure).data?.code === "media_unusable")
        current.mediaId = undefined;
      setError(failure);
      setPhase("held");
    }
  }

  const tick = useEffectEvent((): void => {
    if (!take.current) return;
    const elapsedSec = (Date.now() - take.current.startedAtMs) / 1000;
    setLengthSec(Math.min(Math.floor(elapsedSec), MAX_AUDIO_SEC));
    if (isWatched && elapsedSec < MAX_AUDIO_SEC) return;
    setPhase("held");
    void stop(take.current);
  });
  useEffect(() => {
    if (phase !== "recording") return undefined;
    const timer = setInterval(() => tick(), TICK_MS);
    return () => clearInterval(timer);
  }, [phase]);

  // Checked on each return, as the permission may have been changed in Settings.
  useEffect(() => {
    if (isWatched) isMicrophoneDenied().then(setDenied, () => setDenied(true));
  }, [isWatched]);

  const abandon = useEffectEvent(() => discard());
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      abandon();
    };
  }, []);

  return {
    phase,
    isDenied,
    lengthSec,
    error,
    record: () => void record(),
    send: () => void send(),
    discard: () => discard(),
  };
}
