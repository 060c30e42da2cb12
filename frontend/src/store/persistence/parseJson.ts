import type { z } from "zod";

/** Undefined when the text is missing, is not JSON or has another shape. */
export function parseJson<Schema extends z.ZodType>(
  schema: Schema,
  text: string | null,
): z.output<Schema> | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ""));
  } catch {
    return undefined;
  }
}
