import type { ChatMessage } from "../contract/chat.ts";

/** The part of a thread that a client holds. */
export interface Transcript {
  /** Newest first, each once. */
  messages: ChatMessage[];
  /** Nothing is missing up to this `seq`, so catching up starts after it. */
  syncedSeq: number;
}

export const EMPTY_TRANSCRIPT: Transcript = { messages: [], syncedSeq: 0 };

/**
 * Adds messages in any order. `syncedSeq` says up to where a fetch has vouched
 * for the thread. A message from the socket vouches for nothing, since those
 * before it may have been sent while the client was away.
 */
export function withMessages(
  transcript: Transcript,
  arrived: readonly ChatMessage[],
  syncedSeq = 0,
): Transcript {
  const bySeq = new Map(
    [...transcript.messages, ...arrived].map((one) => [one.seq, one]),
  );
  let synced = Math.max(transcript.syncedSeq, syncedSeq);
  while (bySeq.has(synced + 1)) synced += 1;
  return {
    messages: [...bySeq.values()].sort((a, b) => b.seq - a.seq),
    syncedSeq: synced,
  };
}

export function newestSeq(messages: readonly ChatMessage[]): number {
  return messages.reduce((newest, { seq }) => Math.max(newest, seq), 0);
}

const PREVIEW_LENGTH = 80;

/** A message in one short line, for a list or a notification. One without text is a clip. */
export function messagePreview(text: string | null | undefined): string {
  const characters = [...(text ?? "Audio message").replace(/\s+/g, " ")];
  const ending = characters.length > PREVIEW_LENGTH ? "…" : "";
  return characters.slice(0, PREVIEW_LENGTH).join("") + ending;
}
