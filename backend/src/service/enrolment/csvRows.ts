import { isUtf8 } from "node:buffer";
import { pipeline } from "node:stream/promises";
import { setImmediate } from "node:timers/promises";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { CsvError, parse } from "csv-parse";
import { Refusal } from "../refusal.ts";

export interface CsvRow {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: string[];
}

const CHUNK_BYTES = 16 * 1024;
const MAX_ROW_CHARACTERS = 100_000;
const SAVE_AS_CSV =
  "Open it in your spreadsheet, choose Save As and then CSV UTF-8, and import that file";

// ZIP (xlsx, ods, numbers), OLE (xls), and the HTML or XML that some systems name .xls.
// eslint-disable-next-line no-control-regex -- these formats start with control bytes
const WORKBOOK = /^(PK\x03\x04|ÐÏ\x11à|\s*<(\?xml|!doctype|html|table))/i;

export function unreadableFile(message: string): Refusal {
  return new Refusal(422, "unreadable_file", message);
}

export function unclosedQuote(line: number): Refusal {
  return unreadableFile(
    `Line ${line} runs on and on, most likely from a quote (") that is never closed. Fix it and import the file again`,
  );
}

/** A byte-order mark overrides the encoding that is passed. */
export function decodeCsv(bytes: Buffer): string {
  const text = legacyHookDecode(
    bytes,
    isUtf8(bytes) ? "utf-8" : "windows-1252",
  );
  if (WORKBOOK.test(text))
    throw unreadableFile(`This is a workbook, not a CSV file. ${SAVE_AS_CSV}`);
  if (text.includes("\0") || text.startsWith("%PDF"))
    throw unreadableFile(`This file is not readable as text. ${SAVE_AS_CSV}`);
  if (text.trim() === "") throw unreadableFile("The file is empty");
  return text.replace(/\r\r\n|\r\n?/g, "\n");
}

async function* inChunks(text: string): AsyncGenerator<Buffer> {
  const bytes = Buffer.from(text);
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    yield bytes.subarray(at, at + CHUNK_BYTES);
    await setImmediate();
  }
}

/** Reports each row that is not empty, and lets other requests run between chunks. */
export async function readRows(
  text: string,
  delimiter: string,
  onRow: (row: CsvRow) => void,
): Promise<void> {
  let lastRow = { endLine: 0, emptyLines: 0 };
  const nextLine = (): number =>
    lastRow.endLine + 1 + parser.info.empty_lines - lastRow.emptyLines;
  const parser = parse({
    delimiter,
    record_delimiter: "\n",
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    max_record_size: MAX_ROW_CHARACTERS,
    on_record: (cells: string[], info) => {
      if (cells.some((cell) => cell.trim() !== ""))
        onRow({ line: nextLine(), cells });
      lastRow = { endLine: info.lines, emptyLines: info.empty_lines };
      return null;
    },
  });
  try {
    await pipeline(inChunks(text), parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unclosedQuote(nextLine());
  }
}
