import { hash, randomUUID } from "node:crypto";

/**
 * The id of what a request creates: the same again if the same author repeats
 * the same draft. It is a hash, because reports and notifications refer to bare
 * ids, so a client must not be able to choose one that names something else.
 */
export function idOfDraft(
  kind: "post" | "comment" | "invite",
  authorId: string,
  draft: { draftId?: string },
): string {
  if (!draft.draftId) return randomUUID();
  const seed = JSON.stringify([kind, authorId, draft]);
  // Laid out as a version 8 UUID.
  return hash("sha256", seed).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    "$1-$2-8$3-8$4-$5",
  );
}
