export const MAX_WEIGHT_KG = 500;
export const WEIGHT_STEP_KG = 0.5;
export const MAX_REPS = 100;

export const WEIGHT_RANGE_MESSAGE = `Weight goes from 0 to ${MAX_WEIGHT_KG} kg`;
export const WEIGHT_STEP_MESSAGE = `Weight goes in steps of ${WEIGHT_STEP_KG} kg`;
export const REPS_MESSAGE = `Repetitions are a whole number from 0 to ${MAX_REPS}`;

export type ParsedInput =
  | { value: number; problem?: undefined }
  | { value?: undefined; problem: string };

/** Takes a comma or a point; blank is 0. Nothing is rounded. */
export function parseWeightKg(typed: string): ParsedInput {
  const parts = /^(-?)(\d*)(?:[.,](\d*))?$/.exec(typed.trim());
  if (!parts) return { problem: "Weight is a number, such as 62.5" };
  const [, sign, whole, fraction = ""] = parts;
  const value = Number(`0${whole}.${fraction}0`);
  if (sign || value > MAX_WEIGHT_KG) return { problem: WEIGHT_RANGE_MESSAGE };
  // Judged on the digits, since a float drops far decimals. Three of them, as in "1,000", may mean thousands.
  if (!/^[05]?0?$/.test(fraction)) return { problem: WEIGHT_STEP_MESSAGE };
  return { value };
}

export function parseReps(typed: string): ParsedInput {
  const digits = typed.trim();
  return /^\d*$/.test(digits) && Number(digits) <= MAX_REPS
    ? { value: Number(digits) }
    : { problem: REPS_MESSAGE };
}
