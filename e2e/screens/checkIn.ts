const tap = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

export default [
  { name: "code", as: "admin", path: "staff/check-in-code" },
  { name: "gym-rules", as: "admin", path: "staff/gym-rules" },
  { name: "keys", as: "admin", path: "staff/keys" },
  {
    name: "new-key",
    as: "admin",
    async open(page) {
      await page.getByLabel("Key name").fill("Front desk");
      await tap(page, "Create key");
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
      await tap(page, "Type code");
      await page.getByLabel("Check-in code").fill("K7M2QX");
      await tap(page, "Check in");
      await page.getByRole("alert").waitFor();
    },
  },
];
