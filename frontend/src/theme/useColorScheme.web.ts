import { createBrowserSetting } from "./createBrowserSetting";

// react-native-web reads `matches` whenever a component mounts. In Chromium, a read just after
// the scheme changes swallows the change event, which leaves the screen half light, half dark.
const darkQuery = window.matchMedia("(prefers-color-scheme: dark)");

export const useColorScheme = createBrowserSetting(
  () => (darkQuery.matches ? "dark" : "light"),
  (onChange) => darkQuery.addEventListener("change", onChange),
);
