import { createNavigationContainerRef } from "@react-navigation/native";
import type { RootParams } from "./params";

/** For navigating from outside a screen, as on the tap of a notification. */
export const navigationRef = createNavigationContainerRef<RootParams>();
