const tap = (page, name, role = "button") =>
  page.getByRole(role, { name }).first().click();

export default [
  {
    name: "feed",
    as: "member",
    path: "",
    async open(page) {
      await tap(page, "Community", "tab");
      await page.getByRole("list", { name: "Training now" }).waitFor();
    },
  },
  {
    name: "comments",
    as: "member",
    open: (page) => tap(page, "2 comments on post by Tank"),
  },
  {
    name: "menu",
    as: "member",
    open: (page) => tap(page, "Options for comment by Bruno Reis"),
  },
  { name: "report", as: "member", open: (page) => tap(page, "Report") },
  {
    name: "new-post",
    as: "member",
    path: "community/new-post",
    open: (page) => tap(page, "Tag members"),
  },
  {
    name: "invite",
    as: "member",
    path: "community/invite",
    open: (page) => tap(page, "Carla Mendes", "checkbox"),
  },
  {
    name: "block",
    as: "member",
    async open(page) {
      await tap(page, "Options for Davi Rocha");
      await tap(page, "Block");
    },
  },
  {
    name: "blocked-members",
    as: "member",
    async open(page) {
      await tap(page, "Block member");
      await page.getByText("Davi Rocha").first().waitFor({ state: "detached" });
      await page.goto("settings/blocked");
    },
  },
  { name: "staff-feed", as: "instructor", path: "staff/community" },
  { name: "reports-queue", as: "instructor", path: "staff/reports" },
];
