import { test as base, expect } from "@playwright/test";
import { setUpTestGym } from "../../backend/test/support/client.ts";
import { startServerProcess } from "../../backend/test/support/serverProcess.ts";
import { signIn } from "./browser.ts";

export { expect };

/** Collects what no screen may ever do: throw, break the content policy, or call another origin. */
function watchForFaults(context, origin) {
  const faults = [];
  context.on("request", (request) => {
    const url = request.url();
    if (url.startsWith("http") && !url.startsWith(`${origin}/`))
      faults.push(`Request to ${url}`);
  });
  context.on("weberror", (webError) => faults.push(webError.error().stack));
  context.on("console", (message) => {
    if (message.text().includes("Content Security Policy"))
      faults.push(message.text());
  });
  return faults;
}

export const test = base.extend({
  /** For `test.use`: the options of `startServerProcess`. */
  serverOptions: [{}, { option: true }],

  /** A real server with no gym yet. */
  server: async ({ serverOptions }, use) => {
    const server = await startServerProcess(serverOptions);
    await use(server);
    await server.stop();
  },

  /** Its gym, with API clients for arranging a test. */
  gym: async ({ server }, use) => use(await setUpTestGym(server.send)),

  /** Opens the app in a browser of its own, signed in as `person` if one is given. `path` is under /app/. */
  openApp: async ({ browser, server }, use) => {
    const opened = [];
    await use(async (person?, { path, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: `${server.origin}/app/`,
        ...contextOptions,
      });
      opened.push({ context, faults: watchForFaults(context, server.origin) });
      const page = await context.newPage();
      if (person) await signIn(page, server.origin, person);
      if (path || !person) await page.goto(path ?? "");
      return page;
    });
    for (const { context } of opened) await context.close();
    expect(opened.flatMap(({ faults }) => faults)).toEqual([]);
  },
});
