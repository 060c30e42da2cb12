import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabName = "Home" | "Workout" | "Ranking" | "Community" | "Chat";
export type TabParams = Record<TabName, undefined>;

/** The root stack. Each area adds its own screens from its `area.ts`. */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type ScreenName = keyof StackParams;

/** React Navigation needs a type rather than an interface. */
export type RootParams = { [Name in ScreenName]: StackParams[Name] };

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  RootParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's own
    interface RootParamList extends StackParams {}
  }
}
