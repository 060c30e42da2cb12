import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import type { TabName } from "./params";

/** Opens a tab from anywhere, closing the screens that cover the tabs. */
export function useOpenTab(): (tab: TabName) => void {
  const navigation = useNavigation();
  return useCallback(
    (tab) => navigation.navigate("Tabs", { screen: tab }, { pop: true }),
    [navigation],
  );
}
