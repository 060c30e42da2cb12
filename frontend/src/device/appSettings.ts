import { Linking, Platform } from "react-native";

/** Leads to this app's permissions. A page cannot open a browser's settings, so the web has none. */
export const openSettingsAction =
  Platform.OS === "web"
    ? undefined
    : {
        label: "Open Settings",
        onPress: (): void => void Linking.openSettings(),
      };
