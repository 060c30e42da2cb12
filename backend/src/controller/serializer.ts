import { z } from "zod";

/** Writes a reply through its schema, so that only the listed fields leave. Compiled at first use, to keep the start quick. */
export function serializerFor(schema: z.ZodType): (reply: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (reply) =>
    JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
}
