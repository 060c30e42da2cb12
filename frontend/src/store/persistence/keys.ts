export const DEVICE_KEY = "gym-check/device";

const MEMBERS = "gym-check/member/";

interface MemberKeys {
  /** The start of each of the others. */
  all: string;
  slices: string;
  profile: string;
  cache: string;
}

export function memberKeys(userId: string): MemberKeys {
  const all = `${MEMBERS}${userId}/`;
  return {
    all,
    slices: `${all}slices`,
    profile: `${all}profile`,
    cache: `${all}cache`,
  };
}

/** The accounts that these keys belong to. */
export function ownersOf(keys: readonly string[]): string[] {
  const ids = keys
    .filter((key) => key.startsWith(MEMBERS))
    .map((key) => key.slice(MEMBERS.length, key.indexOf("/", MEMBERS.length)));
  return [...new Set(ids)];
}
