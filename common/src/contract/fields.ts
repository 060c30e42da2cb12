import { z } from "zod";

export const PAGE_SIZE = 50;

/** The header in which every reply gives the server's time, in epoch milliseconds. */
export const SERVER_TIME_HEADER = "x-server-time";

export const id = z.uuid("Not a valid id").toLowerCase();
/** Made by the client. A request repeated with the same one returns the first result. */
export const draftId = id.optional();
export const idParams = z.object({ id });
export const instant = z.iso.datetime({
  offset: true,
  error: "Use an ISO 8601 instant, such as 2027-03-12T18:00:00Z",
});
export const day = z.iso.date("Use a date such as 2027-03-12");
export const month = z
  .string()
  .regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, "Use a month such as 2027-03");

/** Whole metres from the gym, computed on the phone. */
export const distanceM = wholeNumber("The distance in metres", 0, 20_100_000);

// PostgreSQL cannot store NUL, and neither engine can store half a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Text typed by a person, trimmed. `label` starts the error messages. */
export function optionalText(label: string, maxLength: number): z.ZodString {
  return z
    .string(`${label} is required`)
    .trim()
    .max(maxLength, `${label} can have at most ${maxLength} characters`)
    .refine(
      (value) => !UNSTORABLE.test(value),
      `${label} has a character that cannot be stored`,
    );
}

export function text(label: string, maxLength: number): z.ZodString {
  return optionalText(label, maxLength).min(1, `${label} is required`);
}

export function wholeNumber(label: string, min: number, max: number): z.ZodInt {
  const message = `${label} is a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

export const search = optionalText("Search", 100).optional();
export const pageQuery = z.object({ cursor: z.string().max(600).optional() });
export const next = z.string().nullable();
export const acknowledged = z.object({});

/** The body of every 4xx and 5xx reply. */
export const refusal = z.object({ code: z.string(), message: z.string() });
