import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Tabs and covered screens stay mounted, so coming back to one would show old data. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener("focus", () => void refetch()),
    [navigation, refetch],
  );
}
