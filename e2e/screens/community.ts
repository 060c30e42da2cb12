import { createClient } from "../../backend/test/support/client.ts";

const tap = (page, name, role = "button") =>
  page.getByRole(role, { name }).first().click();

/** Fills "Training now" with those of a few members who did not come this morning. */
async function checkSomeIn({ send }) {
  async function signIn(name) {
    const body = { email: `${name}@example.com`, password: "demo-password" };
    return createClient(
      send,
      (await createClient(send).call("signIn", { body })).token,
    );
  }
  const { code } = await (await signIn("ivo")).call("getCheckInCode");
  for (const name of ["bruno", "carla", "tomas", "eva", "davi", "joao"]) {
    await (await signIn(name)).post("/checkins", { code, method: "code" });
  }
}

export default [
  {
    name: "feed",
    as: "member",
    path: "",
    async open(page, server) {
      await checkSomeIn(server);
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
  { name: "reports-queue", as: "instructor", path: "staff/reports" },
];
