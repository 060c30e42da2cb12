// react-native-web announces nothing. A live region is read only if it was on the page before its text changed.
const region = document.createElement("div");
region.setAttribute("aria-live", "polite");
region.style.cssText =
  "position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";
document.body.append(region);

const READING_TIME_MS = 5000;

export function announce(message: string): void {
  const line = document.createElement("p");
  line.textContent = message;
  region.replaceChildren(line);
  setTimeout(() => line.remove(), READING_TIME_MS);
}
