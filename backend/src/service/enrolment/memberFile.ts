import { setImmediate } from "node:timers/promises";
import {
  MAX_IMPORT_ROWS,
  memberRecord,
  type ImportProblem,
  type MemberRecord,
} from "@gym-check/common";
import { Refusal } from "../refusal.ts";
import {
  decodeCsv,
  readRows,
  unclosedQuote,
  unreadableFile,
  type CsvRow,
} from "./csvRows.ts";
import { findHeader, type Field, type Header } from "./header.ts";
import { headingKey, NO_VALUE, statusOf } from "./vocabulary.ts";

export interface MemberLine {
  line: number;
  record: MemberRecord;
}

export interface MemberFile {
  columns: string[];
  /** No two have the same e-mail or external id. */
  lines: MemberLine[];
  problems: ImportProblem[];
}

const ROWS_PER_TURN = 500;

// "1.2E+11" has lost digits, and "10,231" would never match the gym system's 10231.
const FORMATTED_NUMBER = /^(\d([.,]\d+)?E\+\d+|[1-9]\d{0,2}([., ]\d{3})+)$/i;

/** Drops what the eye does not see, and the marks by which spreadsheets keep a value as text. */
function tidy(cell = ""): string {
  return cell
    .normalize()
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF\u00AD]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .replace(/^=?"([^"]*)"$|^'(\d+)$/, "$1$2")
    .trim();
}

function quoted(value: string): string {
  return `"${value.length > 60 ? `${value.slice(0, 60)}…` : value}"`;
}

/** "Ana Maria Silva" and "Silva, Ana Maria". Without a comma, the first word is the first name. */
function splitName(name: string): [firstName: string, lastName: string] {
  const [before = "", ...after] = name.split(",");
  const rest = after.join(",").trim();
  if (rest && !/^(jr|sr|ii|iii|iv)\.?$/i.test(rest)) return [rest, before];
  const [first = "", ...others] = name.split(" ");
  return [first, others.join(" ")];
}

/** Returns the record, or what is wrong with the row. */
function toRecord({ cells }: CsvRow, header: Header): MemberRecord | string {
  if (cells.slice(header.cells.length).some((cell) => tidy(cell) !== "")) {
    return `This line has more cells than there are headings. Put quotes around a value that contains ${quoted(header.delimiter)}`;
  }
  const cell = (field: Field): string =>
    tidy(cells[header.columns[field] ?? -1]);
  const optional = (field: Field): string => cell(field).replace(NO_VALUE, "");
  const [firstName, lastName] =
    header.columns.fullName === undefined
      ? [cell("firstName"), cell("lastName")]
      : splitName(cell("fullName"));
  const email = optional("email").replace(/^mailto:|^[^<>]*<|>$/gi, "");
  const externalId = optional("externalId")
    .normalize("NFKC")
    .replace(/^(\d+)\.0$/, "$1");
  const status = statusOf(optional("status"));

  if (email === "") return "The e-mail is missing";
  if (/\uFFFD|Ã[\u00A1-\u00BF]/.test(firstName + lastName))
    return `The accents in ${quoted(`${firstName} ${lastName}`)} are damaged. Retype the name, or export the list again as CSV UTF-8`;
  if (FORMATTED_NUMBER.test(externalId))
    return `The spreadsheet wrote the id as the number ${quoted(externalId)}. Format that column as plain digits and save it again`;
  if (optional("status") !== "" && !status)
    return `The status ${quoted(cell("status"))} is not known. Use active or inactive, or leave it empty`;
  const parsed = memberRecord.safeParse({
    firstName,
    lastName,
    email,
    ...(externalId && { externalId }),
    ...(status && { status }),
  });
  return (
    parsed.data ??
    parsed.error.issues
      .map(({ path, message }) =>
        path[0] === "email" ? `${quoted(email)}: ${message}` : message,
      )
      .join(". ")
  );
}

/** Two stray quotes make one cell of every line between them, which would lose those members unseen. */
function swallowsRows({ cells }: CsvRow, header: Header): boolean {
  return cells.some((cell) =>
    cell
      .split("\n")
      .slice(1)
      .some(
        (line) =>
          line.includes("@") &&
          line.split(header.delimiter).length >= header.cells.length,
      ),
  );
}

async function readBody(text: string, header: Header): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  const emailAt = header.columns.email ?? -1;
  await readRows(text, header.delimiter, (row) => {
    // A report of several pages repeats its header.
    const isHeader = row.cells[emailAt] === header.cells[emailAt];
    if (row.line <= header.line || isHeader) return;
    if (swallowsRows(row, header)) throw unclosedQuote(row.line);
    if (rows.push(row) > MAX_IMPORT_ROWS) {
      throw new Refusal(
        413,
        "too_large",
        "The file has over 50,000 rows. Split it and import each part",
      );
    }
  });
  if (rows.length === 0)
    throw unreadableFile("The file has headings but no members under them");
  return rows;
}

/** "Estado" is a status in Portugal and part of the address in Brazil. */
function holdsStates(header: Header, rows: CsvRow[]): boolean {
  const at = header.columns.status ?? -1;
  return (
    headingKey(header.cells[at] ?? "") === "estado" &&
    !rows.some((row) => statusOf(row.cells[at] ?? ""))
  );
}

export async function readMemberFile(bytes: Buffer): Promise<MemberFile> {
  const text = decodeCsv(bytes);
  const header = await findHeader(text);
  const rows = await readBody(text, header);
  if (holdsStates(header, rows)) delete header.columns.status;

  const lines: MemberLine[] = [];
  const problems: ImportProblem[] = [];
  const lineOfEmail = new Map<string, number>();
  const lineOfId = new Map<string | undefined, number>();
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_TURN === 0) await setImmediate();
    const { line } = row;
    const record = toRecord(row, header);
    if (typeof record === "string") {
      problems.push({ line, message: record });
    } else if (lineOfEmail.has(record.email)) {
      const message = `Line ${lineOfEmail.get(record.email)} has the same e-mail. Each member needs their own`;
      problems.push({ line, message });
    } else if (lineOfId.has(record.externalId)) {
      const message = `Line ${lineOfId.get(record.externalId)} has the same id. Each member needs their own`;
      problems.push({ line, message });
    } else {
      lineOfEmail.set(record.email, line);
      if (record.externalId) lineOfId.set(record.externalId, line);
      lines.push({ line, record });
    }
  }
  const used = Object.values(header.columns);
  const columns = header.cells.filter((_, at) => used.includes(at)).map(tidy);
  return { columns, lines, problems };
}
