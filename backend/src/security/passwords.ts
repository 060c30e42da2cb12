import { hash, verify } from "@node-rs/argon2";
import { newSecret } from "./secrets.ts";

/** The library's defaults are argon2id with 19 MiB and two passes. Keyboards differ in how they compose accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

let decoy: Promise<string> | undefined;

/** Takes as long without a hash, so that timing does not tell who has an account. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  const against = passwordHash ?? (await (decoy ??= hashPassword(newSecret())));
  return verify(against, password.normalize("NFKC"));
}
