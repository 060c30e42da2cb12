const press = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

async function doSet(page, number) {
  await page.getByRole("checkbox", { name: `Set ${number} done` }).click();
  const scrim = page.getByRole("button", { name: "Dismiss" });
  await scrim.click({ position: { x: 10, y: 10 } });
  // Playwright scrolls the page when something covers what it is to click.
  await scrim.waitFor({ state: "detached" });
}

const stops = [
  {
    name: "sheet",
    path: "",
    open: (page) => page.getByRole("tab", { name: "Workout" }).click(),
  },
  {
    name: "sets",
    async open(page) {
      await page.addLocatorHandler(
        page.getByRole("button", { name: "Not now" }),
        (button) => button.click(),
      );
      await press(page, "Start workout");
      await doSet(page, 1);
      await page.getByLabel("Set 2 weight in kg").fill("62,5");
      await doSet(page, 2);
    },
  },
  {
    name: "refused-weight",
    open: (page) => page.getByLabel("Set 3 weight in kg").fill("162,3"),
  },
  { name: "sets-left", open: (page) => press(page, "Finish Workout") },
  {
    name: "finished",
    async open(page) {
      await press(page, "Finish anyway");
      await page.getByText(/^\+\d+ points$/).waitFor();
    },
  },
  { name: "history", path: "history" },
  {
    name: "history-day",
    async open(page) {
      await page
        .getByRole("checkbox", { name: /trained/ })
        .first()
        .click();
      await page.getByRole("button", { name: /Lifted/ }).click();
      await page
        .getByRole("button", { name: /^Chart of/ })
        .first()
        .scrollIntoViewIfNeeded();
    },
  },
  { name: "exercises", path: "history/exercises" },
  { name: "chart", path: "history/exercises/Bench%20press" },
];

export default stops.map((stop) => ({ as: "member", ...stop }));
