import type { InviteState, ReportTarget, Verdict } from "@gym-check/common";
import type { Generated } from "kysely";
import type { Flag } from "../columns.ts";

interface AuthoredTable {
  /** The order of writing, which instants cannot give within one millisecond. */
  seq: Generated<number>;
  id: string;
  authorId: string;
  text: string;
  /** Hiding by open reports is not stored: it follows from their count. */
  hiddenByStaff: Generated<Flag>;
  at: number;
}

export interface CommunityTables {
  post: AuthoredTable;
  comment: AuthoredTable & { postId: string };
  postTag: { postId: string; accountId: string };
  /** A file is unattached while both `postId` and `threadMemberId` are null. */
  media: {
    id: string;
    ownerId: string;
    postId: string | null;
    /** The member in whose chat thread the clip was sent. */
    threadMemberId: string | null;
    kind: "photo" | "audio";
    contentType: string;
    widthPx: number | null;
    heightPx: number | null;
    durationMs: number | null;
    createdAt: number;
    bytes: Buffer;
  };
  invite: { id: string; fromId: string; at: number };
  inviteRecipient: {
    inviteId: string;
    accountId: string;
    state: Generated<InviteState>;
  };
  block: {
    id: string;
    blockerId: string;
    blockedId: string;
    /** As the blocker saw it, so that the list never reveals another name. */
    shownName: string;
    at: number;
  };
  report: {
    seq: Generated<number>;
    reporterId: string;
    targetType: ReportTarget;
    /** Equal to `postId`, `commentId` or `reportedId`, which exist to cascade. */
    targetId: string;
    reportedId: string;
    postId: string | null;
    commentId: string | null;
    reason: string;
    state: Generated<"open" | Verdict>;
    at: number;
  };
}
