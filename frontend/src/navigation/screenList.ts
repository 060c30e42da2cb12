import type { LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import type { RootState } from "../store/rootReducer";
import type { Audience, ScreenEntry } from "./area";
import { areas } from "./areas";
import type { RootParams, ScreenName } from "./params";
import { TAB_NAMES, TabNavigator } from "./TabNavigator";

/** Each visitor has a stack of their own, which starts at `root`. */
const VISITORS = {
  signedOut: { root: "SignIn", audiences: ["signedOut"] },
  activating: { root: "Activate", audiences: ["activating"] },
  newMember: { root: "PrivacyChoices", audiences: ["newMember"] },
  member: { root: "Tabs", audiences: ["signedIn", "member"] },
  instructor: { root: "StaffHome", audiences: ["signedIn", "staff"] },
  admin: { root: "StaffHome", audiences: ["signedIn", "staff", "admin"] },
} satisfies Record<string, { root: string; audiences: Audience[] }>;

export type Visitor = keyof typeof VISITORS;

export type ListedScreen = ScreenEntry<object> & { name: ScreenName };

const TABS: ListedScreen = {
  name: "Tabs",
  component: TabNavigator,
  title: "Home",
  path: "",
  audience: "member",
};

export function selectVisitor({ auth }: RootState): Visitor {
  if (!auth.user) return "signedOut";
  if (auth.phase === "activating") return "activating";
  return auth.offersPrivacyChoices ? "newMember" : auth.user.role;
}

/** The screens that exist for a visitor, the root first. No address leads to any other. */
export function screensFor(visitor: Visitor): ListedScreen[] {
  const { root, audiences }: { root: string; audiences: Audience[] } =
    VISITORS[visitor];
  const declared = areas
    .flatMap(({ screens }) => Object.entries(screens ?? {}))
    .map(([name, entry]) => ({ name, ...entry }) as ListedScreen);
  return [TABS, ...declared]
    .filter(({ audience }) => audiences.includes(audience))
    .sort((a, b) => Number(b.name === root) - Number(a.name === root));
}

export function linkingFor(
  screens: ListedScreen[],
): LinkingOptions<RootParams> {
  const tabPaths = Object.fromEntries(
    TAB_NAMES.map((tab) => [tab, tab === "Home" ? "" : tab.toLowerCase()]),
  );
  const paths = screens.map(({ name, path }): [string, unknown] => [
    name,
    name === TABS.name ? { screens: tabPaths } : path,
  ]);
  return {
    enabled: Platform.OS === "web",
    prefixes: [],
    config: {
      path: "app",
      initialRouteName: screens[0]?.name,
      screens: Object.fromEntries(paths),
    },
  };
}
