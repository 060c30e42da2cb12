const press = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();
const openTab = (page, name) => page.getByRole("tab", { name }).click();

const stops = [
  { name: "settings", path: "rest-settings" },
  {
    name: "sheet",
    path: "",
    async open(page) {
      await openTab(page, "Workout");
      await press(page, "Start workout");
      await page.context().grantPermissions(["notifications"]);
      await page.getByRole("checkbox", { name: "Set 1 done" }).click();
      // Long enough for the bar to have drained a little.
      await page.waitForTimeout(4000);
    },
  },
  { name: "bar", open: (page) => page.keyboard.press("Escape") },
  { name: "bar-on-home", open: (page) => openTab(page, "Home") },
  {
    name: "offline",
    async open(page) {
      await page.context().setOffline(true);
      await openTab(page, "Workout");
      await page.getByText("You are offline").waitFor();
    },
  },
  {
    name: "over",
    async open(page) {
      await page.context().setOffline(false);
      await press(page, "Open rest timer");
      await page.clock.setSystemTime(Date.now() + 200_000);
      await press(page, "−15 s");
      await page.getByRole("button", { name: "Close", exact: true }).waitFor();
    },
  },
  {
    // Leaves the sample member without an open workout.
    name: "discard",
    async open(page) {
      await press(page, "Close");
      await openTab(page, "Workout");
      await press(page, "Discard workout");
      await press(page, "Discard");
    },
  },
];

export default stops.map((stop) => ({ as: "member", ...stop }));
