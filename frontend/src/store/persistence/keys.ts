export const DEVICE_KEY = "gym-check/device";

interface MemberKeys {
  /** The start of each of the others. */
  all: string;
  slices: string;
  profile: string;
  cache: string;
}

export function memberKeys(userId: string): MemberKeys {
  const all = `gym-check/member/${userId}/`;
  return {
    all,
    slices: `${all}slices`,
    profile: `${all}profile`,
    cache: `${all}cache`,
  };
}
