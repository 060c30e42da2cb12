import type {
  NotificationCategory,
  NotificationSubject,
} from "@gym-check/common";
import type { Generated } from "kysely";

export interface ChatTables {
  /** Made by its first message. `id` is the member's account id. */
  thread: {
    id: string;
    lastSeq: number;
    lastAt: number;
    memberReadSeq: Generated<number>;
    /** Shared by the whole team. */
    staffReadSeq: Generated<number>;
  };
  chatMessage: {
    id: string;
    threadId: string;
    seq: number;
    /** Null once a staff author's account is deleted. */
    authorId: string | null;
    text: string | null;
    mediaId: string | null;
    at: number;
  };
  /** For one recipient, or in a single row for a whole audience. */
  notification: {
    id: Generated<number>;
    recipientId: string | null;
    audience: "members" | "staff" | null;
    /** Whose name goes before the title when it is read. */
    actorId: string | null;
    category: NotificationCategory;
    title: string;
    body: string;
    subjectType: NotificationSubject["type"] | null;
    subjectId: string | null;
    at: number;
  };
  inbox: { accountId: string; readUpToId: number };
  event: { id: string; title: string; at: number; points: number };
  attendance: {
    eventId: string;
    accountId: string;
    at: number;
    distanceM: number | null;
  };
}
