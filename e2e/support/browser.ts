import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import type { Page } from "@playwright/test";

export const PHONE = { viewport: { width: 390, height: 844 }, locale: "en-GB" };

function findChromium() {
  const found =
    process.env.CHROMIUM ??
    (process.env.PATH ?? "")
      .split(delimiter)
      .flatMap((dir) =>
        ["chromium", "chromium-browser", "google-chrome"].map((name) =>
          join(dir, name),
        ),
      )
      .find(existsSync);
  if (!found) throw new Error("Install Chromium, or set CHROMIUM to its path.");
  return found;
}

/** The system's Chromium, with a fake camera and microphone. A test still has to grant their permissions. */
export function browserOptions(extraArgs: string[] = []) {
  return {
    executablePath: findChromium(),
    args: [
      "--use-fake-device-for-media-stream",
      "--disable-quic",
      ...extraArgs,
    ],
  };
}

/** Signs in through the screen, and waits until it has gone. */
export async function signIn(
  page: Page,
  origin: string,
  { email, password }: { email: string; password: string },
) {
  await page.goto(`${origin}/app/`);
  await page.getByLabel("E-mail", { exact: true }).fill(email);
  await page
    .getByRole("textbox", { name: "Password", exact: true })
    .fill(password);
  const button = page.getByRole("button", { name: "Sign in", exact: true });
  await button.click();
  await page
    .getByRole("textbox", { name: "Password", exact: true })
    .waitFor({ state: "detached" });
}
