import type { Pointer } from "@gym-check/common";

/** What a ⋯ menu is about. */
export interface Subject {
  kind: "post" | "comment" | "invite" | "member";
  id: string;
  /** The person's name, as it is shown there. */
  name: string;
  mine?: boolean;
  byStaff?: boolean;
}

export function pointerTo({ kind, id }: Subject): Pointer {
  return { [`${kind}Id`]: id };
}

/** Reporting an invitation reports whoever sent it. */
export function reportedNoun({ kind }: Subject): string {
  return kind === "invite" ? "member" : kind;
}
