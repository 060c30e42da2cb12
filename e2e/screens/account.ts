import { button } from "../support/steps.ts";

/** A new member's invite code, which the admin's stop below leaves for the stranger's. */
let inviteCode;

export default [
  { name: "sign-in", path: "" },
  { name: "settings", as: "member", path: "settings" },
  {
    name: "display-name",
    as: "member",
    path: "settings/name",
    open: (page) => page.getByRole("radio", { name: /^Nickname/ }).click(),
  },
  { name: "change-password", as: "member", path: "settings/password" },
  { name: "delete-account", as: "member", path: "settings/delete-account" },
  {
    name: "staff-settings",
    as: "admin",
    path: "settings",
    async open(page, server) {
      const { token } = JSON.parse(
        await page.evaluate(() => localStorage.getItem("gym-check/token")),
      );
      const { body } = await server.send(
        "POST",
        "/admin/members",
        { authorization: `Bearer ${token}` },
        {
          firstName: "Nina",
          lastName: "Prado",
          email: "nina.prado@example.com",
        },
      );
      inviteCode = body.inviteCode;
    },
  },
  {
    name: "first-sign-in",
    async open(page) {
      await page.getByRole("radio", { name: "I have an invite code" }).click();
      await page.getByLabel("E-mail").fill("nina.prado@example.com");
      await page.getByLabel("Invite code", { exact: true }).fill(inviteCode);
      await button(page, "Sign in").click();
      await page.getByText("Welcome, Nina").waitFor();
    },
  },
  {
    name: "privacy-choices",
    async open(page) {
      await page.getByLabel("Birth date").fill("1994-06-01");
      await page.getByRole("switch", { name: "I am 18 or over" }).click();
      await page.getByLabel("Choose a password").fill("a long password");
      await button(page, "Continue").click();
      await page.getByRole("heading", { name: "Your privacy" }).waitFor();
    },
  },
];
