/** What one API process tells all of them after a commit. Ids only: a NOTIFY payload is under 8,000 bytes. */
export type DatabaseEvent =
  /** Tokens, role or status of this account changed, so its sockets must be checked again. */
  | { type: "accessChanged"; accountId: string }
  /** Name, display mode or privacy choices of this account changed. */
  | { type: "profileChanged"; accountId: string }
  | { type: "accountErased"; accountId: string }
  | { type: "messageSent"; id: string }
  | { type: "threadRead"; threadId: string; byStaff: boolean }
  | { type: "notified"; id: number }
  /** "Training now" may have changed for someone. */
  | { type: "presence" }
  /** The link to the other processes was down, so events may have been missed. */
  | { type: "eventsMissed" };
