import { hash, randomBytes, randomInt } from "node:crypto";
import { CODE_ALPHABET } from "@gym-check/common";

export function newSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** A code that people read and type. */
export function newCode(length: number): string {
  return Array.from({ length }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join("");
}

/** For random secrets, which need no slow hash. */
export function hashSecret(secret: string): string {
  return hash("sha256", secret, "base64url");
}
