import { button } from "../support/steps.ts";

export default [
  { name: "code", as: "admin", path: "staff/check-in-code" },
  { name: "gym-rules", as: "admin", path: "staff/gym-rules" },
  { name: "keys", as: "admin", path: "staff/keys" },
  {
    name: "new-key",
    as: "admin",
    async open(page) {
      await page.getByLabel("Key name").fill("Front desk");
      await button(page, "Create key").click();
      await page.getByText(/\/reception#/).waitFor();
    },
  },
  {
    name: "scanner",
    as: "member",
    async open(page, server) {
      await page.context().grantPermissions(["camera"]);
      await page.goto(`${server.origin}/app/check-in`);
      await page.locator("video").waitFor();
    },
  },
  {
    name: "typed-code",
    as: "member",
    async open(page) {
      await button(page, "Type code").click();
      await page.getByLabel("Check-in code").fill("K7M2QX");
      await button(page, "Check in").click();
      await page.getByRole("alert").waitFor();
    },
  },
];
