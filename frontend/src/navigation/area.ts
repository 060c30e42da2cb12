import type { ComponentType } from "react";
import type { ScreenName, ScreenProps, TabName } from "./params";

/** Who has a screen at all. `staff` includes admins; `signedIn` is members and staff. */
export type Audience =
  | "signedOut"
  | "activating"
  | "newMember"
  | "signedIn"
  | "member"
  | "staff"
  | "admin";

export interface ScreenEntry<Props> {
  component: ComponentType<Props>;
  /** The browser tab's title. */
  title: string;
  /** The web address under /app/, such as `staff/members/:id`. */
  path: string;
  audience: Audience;
}

/** What one area of the app adds to navigation. */
export interface Area {
  screens?: { [Name in ScreenName]?: ScreenEntry<ScreenProps<Name>> };
  tabs?: Partial<Record<TabName, ComponentType>>;
  /** Drawn between the open tab and the tab bar. */
  aboveTabBar?: ComponentType<{ tab: TabName }>;
  /** Mounted once over the navigator while someone is signed in. */
  overlay?: ComponentType;
}
