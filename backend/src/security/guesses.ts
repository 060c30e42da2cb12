import { MINUTE_MS } from "@gym-check/common";
import type { Limit } from "./throttle.ts";

const PAUSE = {
  windowMs: 15 * MINUTE_MS,
  pauseMs: 15 * MINUTE_MS,
  message: "Too many failed attempts. Try again in 15 minutes",
};

/** Wrong passwords and invite codes for one e-mail, whether or not it has an account. */
export const GUESSES_PER_ACCOUNT: Limit = {
  ...PAUSE,
  name: "account-guess",
  max: 10,
};

/** Loose, because a gym's members share its Wi-Fi. */
export const GUESSES_PER_ADDRESS: Limit = {
  ...PAUSE,
  name: "address-guess",
  max: 300,
};
