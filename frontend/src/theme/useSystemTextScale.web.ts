import { createBrowserSetting } from "./createBrowserSetting";

const USUAL_REM_PX = 16;

// react-native-web always reports a font scale of 1. The browser's text size sets the length
// of a rem, and no event tells of a change, so an unseen box of that width is watched.
const gauge = document.createElement("div");
gauge.style.cssText = "position: fixed; width: 1rem; visibility: hidden";
document.body.append(gauge);

export const useSystemTextScale = createBrowserSetting(
  () => gauge.offsetWidth / USUAL_REM_PX,
  (onChange) => new ResizeObserver(onChange).observe(gauge),
);
