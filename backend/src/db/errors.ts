export type DatabaseFault = "conflict" | "full" | "unavailable";

// SQLite's extended result codes, PostgreSQL's SQLSTATE classes, and Node's socket errors.
const FAULTS: [RegExp, DatabaseFault][] = [
  [/^(SQLITE_CONSTRAINT_(FOREIGNKEY|UNIQUE|PRIMARYKEY)|2350[35])$/, "conflict"],
  [/^(SQLITE_FULL|53100)$/, "full"],
  [
    /^(SQLITE_(BUSY|IOERR|CANTOPEN)|08...$|53...$|57P0.$|25P03$|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/,
    "unavailable",
  ],
  // Damaged or read-only; a refused sign-in; gone, closed to connections, or past a timeout of its own.
  [
    /^(SQLITE_(CORRUPT|NOTADB|READONLY)|(25006|28...|3D000|55000|55P03|57014)$)/,
    "unavailable",
  ],
];

// `pg` gives these no code.
const LOST_CONNECTION =
  /Connection terminated|is not queryable|timeout exceeded when trying to connect/;

/** Recognises the failures that are no fault in the code. */
export function databaseFault(error: unknown): DatabaseFault | undefined {
  if (!(error instanceof Error)) return undefined;
  if (LOST_CONNECTION.test(error.message)) return "unavailable";
  // Such as ENOENT, from a stopped PostgreSQL's Unix socket.
  if ("syscall" in error && error.syscall === "connect") return "unavailable";
  const code = "code" in error ? String(error.code) : "";
  return FAULTS.find(([pattern]) => pattern.test(code))?.[1];
}

export function isMissingPassword(error: unknown): boolean {
  return (
    error instanceof Error && error.message.includes("client password must be")
  );
}
