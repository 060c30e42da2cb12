import type { DisplayMode } from "../contract/user.ts";

export const ANONYMOUS_NAME = "Gym member";

interface RealName {
  firstName: string;
  lastName: string;
}

export interface NameChoice extends RealName {
  nickname: string | null;
  displayMode: DisplayMode;
}

export function fullName(person: RealName): string {
  return `${person.firstName} ${person.lastName}`.trim() || ANONYMOUS_NAME;
}

/** The name that other members see. Nickname mode never falls back to the real name. */
export function displayName(person: NameChoice): string {
  switch (person.displayMode) {
    case "first":
      return person.firstName;
    case "full":
      return fullName(person);
    case "nickname":
      return person.nickname ?? ANONYMOUS_NAME;
    case "hidden":
      return ANONYMOUS_NAME;
  }
}

/** Text as it is compared in searches: without case or accents. */
export function foldForSearch(value: string): string {
  return value.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase();
}
