import { Refusal } from "../refusal.ts";
import { readRows, unreadableFile, type CsvRow } from "./csvRows.ts";
import { headingKey, HEADINGS } from "./vocabulary.ts";

const DELIMITERS = [",", ";", "\t", "|"];
const LINES_SEARCHED = 50;
const MAX_HEADING_LENGTH = 100;

export type Field =
  "firstName" | "lastName" | "fullName" | "email" | "externalId" | "status";

export interface Header extends CsvRow {
  delimiter: string;
  /** The position of each column that is read. */
  columns: Partial<Record<Field, number>>;
}

function keysOf({ cells }: CsvRow): string[] {
  return cells.map((cell) => headingKey(cell.slice(0, MAX_HEADING_LENGTH)));
}

function chooseColumns(row: CsvRow): Header["columns"] {
  const keys = keysOf(row);
  function find(kind: keyof typeof HEADINGS): number | undefined {
    const key = HEADINGS[kind].find((candidate) => keys.includes(candidate));
    if (key === undefined) return undefined;
    const [first, last] = [keys.indexOf(key), keys.lastIndexOf(key)];
    if (first !== last) {
      throw unreadableFile(
        `Line ${row.line} has two headings for the same thing, "${row.cells[first]}" and "${row.cells[last]}". Rename or remove one`,
      );
    }
    return first;
  }

  function nameColumns(): Header["columns"] {
    const firstName = find("firstName");
    const lastName = find("lastName");
    if (lastName === undefined && find("apelido") !== undefined) {
      if (firstName !== undefined)
        return { firstName, lastName: find("apelido") };
      if (find("fullName") === undefined) {
        throw unreadableFile(
          `Line ${row.line}: "Apelido" can mean a surname or a nickname. Rename it "Sobrenome" if it holds surnames, or "Alcunha" to leave it out`,
        );
      }
    }
    const first = firstName ?? find("name");
    if (first !== undefined && lastName !== undefined)
      return { firstName: first, lastName };
    const fullName = find("fullName") ?? find("name");
    if (fullName !== undefined) return { fullName };
    throw unreadableFile(
      `Line ${row.line} has no heading for the name. Use "Name", or "First name" and "Last name"`,
    );
  }

  return {
    ...nameColumns(),
    email: find("email"),
    externalId: find("externalId"),
    status: find("status"),
  };
}

/** How many kinds of column a row names, or 0 if the e-mail is not among them. */
function scoreOf(row: CsvRow): number {
  const keys = keysOf(row);
  const names = (known: string[]): boolean =>
    known.some((key) => keys.includes(key));
  return names(HEADINGS.email)
    ? Object.values(HEADINGS).filter(names).length
    : 0;
}

/** The header also settles the delimiter: a title above it would mislead any count of commas. */
export async function findHeader(text: string): Promise<Header> {
  const top = text.split("\n", LINES_SEARCHED).join("\n");
  let best: { row: CsvRow; delimiter: string; score: number } | undefined;
  for (const delimiter of DELIMITERS) {
    await readRows(top, delimiter, (row) => {
      const score = scoreOf(row);
      if (score > (best?.score ?? 0)) best = { row, delimiter, score };
    }).catch((error: unknown) => {
      // A wrong delimiter, or the cut after the top lines, can leave a quote open.
      if (!(error instanceof Refusal)) throw error;
    });
  }
  if (!best) {
    throw unreadableFile(
      `No heading for the e-mail was found in the first ${LINES_SEARCHED} lines. Add a row of headings such as: First name, Last name, E-mail`,
    );
  }
  const { row, delimiter } = best;
  return { ...row, delimiter, columns: chooseColumns(row) };
}
