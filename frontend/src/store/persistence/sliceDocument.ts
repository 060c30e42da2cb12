import { z } from "zod";
import type { RestoredSlices } from "../authSlice";
import type { Documents } from "./documents";
import { parseJson } from "./parseJson";
import type { SavedSlice } from "./savedSlices";

const savedEntry = z.object({ version: z.int(), state: z.unknown() });
const sliceDocument = z.record(z.string(), savedEntry);

type StoreState = Record<string, unknown>;

export class DamagedDataError extends Error {}

export function slicesDiffer(
  slices: SavedSlice[],
  one: StoreState,
  other: StoreState,
): boolean {
  return slices.some(({ name }) => one[name] !== other[name]);
}

export function serializeSlices(
  slices: SavedSlice[],
  state: StoreState,
): string {
  const entries = slices.map(({ name, version }) => [
    name,
    { version, state: state[name] },
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

function restoreSlice(
  { version, schema, migrate }: SavedSlice,
  saved: z.infer<typeof savedEntry>,
): unknown {
  if (saved.version === version) return schema.safeParse(saved.state).data;
  if (saved.version > version || !migrate) return undefined;
  return schema.safeParse(migrate(saved.state, saved.version)).data;
}

/**
 * Rejects rather than pass off unreadable data as empty, since the next save would destroy it.
 * With `setDamageAside` it keeps a copy of the document and returns the slices that are whole.
 */
export async function readSlices(
  documents: Documents,
  key: string,
  slices: SavedSlice[],
  setDamageAside: boolean,
): Promise<RestoredSlices> {
  const text = await documents.read(key);
  if (text === null) return {};

  const saved = parseJson(sliceDocument, text);
  const restored: RestoredSlices = {};
  let damaged = !saved;
  for (const slice of slices) {
    const entry = saved?.[slice.name];
    if (!entry) continue;
    const state = restoreSlice(slice, entry);
    if (state === undefined) damaged = true;
    else restored[slice.name] = state;
  }

  if (damaged) {
    if (!setDamageAside) throw new DamagedDataError(`Cannot read ${key}`);
    documents.write(`${key}/damaged-${Date.now()}`, text);
    if (!(await documents.flush())) throw new Error(`Cannot copy ${key}`);
  }
  return restored;
}
